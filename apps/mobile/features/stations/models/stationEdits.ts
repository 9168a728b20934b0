import {
  extractPayload,
  type Product,
  type RecordEdit,
  type Station,
} from '@forecount/domain';

export function buildArchiveEdit(
  station: Station,
  archived: boolean,
): RecordEdit {
  return {
    entity: 'station',
    op: 'upsert',
    recordId: station.id,
    payload: {
      ...extractPayload('station', station, station.currency),
      archived,
    },
  };
}

/** unitPrice is in minor units of currency, the station's new one. */
export function buildPriceEdit(
  product: Product,
  unitPrice: string,
  currency: string,
): RecordEdit {
  return {
    entity: 'product',
    op: 'upsert',
    recordId: product.id,
    payload: { ...extractPayload('product', product, currency), unitPrice },
  };
}
