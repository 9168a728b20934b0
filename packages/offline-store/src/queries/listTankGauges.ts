import {
  addDays,
  calculateTankGauge,
  groupItems,
  isStockLow,
  type Product,
  type TankGaugeFigures,
} from '@forecount/domain';
import { and, gte, isNull } from 'drizzle-orm';

import { isInList } from '../database/columns';
import { stockLines } from '../database/schema';
import { getStationEquipment } from './getStationEquipment';
import type { QueryContext } from './queryContext';
import { sortByName } from './sortByName';
import { addStockOnHand } from './stockOnHand';

const RECENT_DAY_COUNT = 14;

export interface TankGauge extends TankGaugeFigures {
  product: Product;
  tankCount: number;
  isLowStock: boolean;
}

/** Lists one gauge for each active product that has an active tank, by product name. */
export async function listTankGauges(
  context: QueryContext,
  stationId: string,
  today: string,
): Promise<TankGauge[]> {
  const { nozzles, tanks } = await getStationEquipment(context, stationId);
  const tanksByProductId = groupItems(
    tanks.filter((tank) => !tank.archived),
    (tank) => tank.productId,
  );
  const productIds = [...tanksByProductId.keys()];
  if (productIds.length === 0) {
    return [];
  }
  const products = await addStockOnHand(
    context,
    stationId,
    await context.reader.findRecords('product', {
      type: 'ids',
      ids: productIds,
    }),
  );
  const recentLines = await context.db
    .select({ productId: stockLines.productId, sold: stockLines.sold })
    .from(stockLines)
    .where(
      and(
        isInList(stockLines.productId, productIds),
        gte(stockLines.date, addDays(today, -RECENT_DAY_COUNT)),
        isNull(stockLines.deletedAt),
      ),
    );

  return sortByName(products.filter((product) => !product.archived)).map(
    (product) => {
      const productTanks = tanksByProductId.get(product.id) ?? [];
      return {
        product,
        tankCount: productTanks.length,
        isLowStock: isStockLow(product, product.stockOnHand),
        ...calculateTankGauge({
          stockOnHand: product.stockOnHand,
          tanks: productTanks,
          nozzles: nozzles.filter(
            (nozzle) => nozzle.productId === product.id && !nozzle.archived,
          ),
          recentDailySales: recentLines
            .filter((line) => line.productId === product.id)
            .flatMap((line) => line.sold ?? []),
        }),
      };
    },
  );
}
