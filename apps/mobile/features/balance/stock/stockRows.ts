import { buildDayEdits } from '../models/dayEdits';
import {
  BALANCE_STEPS,
  calculateStockFigures,
  deriveStockLineId,
  groupItems,
  listChangedEdits,
  sumDecimals,
  type Product,
  type RecordEdit,
  type StockFigures,
  type StockLine,
  type Tank,
} from '@forecount/domain';

import {
  buildDipValues,
  formatDip,
  listDippedTanks,
  parseDip,
  type ParsedDip,
} from '../dips/dipValues';
import {
  CHECKED,
  getRowValues,
  type DraftEntries,
  type DraftEntry,
  type DraftRow,
  type RowValues,
} from '../draft/draftEntries';
import type { ProductItem } from '../hooks/useProductList';
import type { Wizard } from '../hooks/useWizard';
import type { InputContext } from '../models/inputContext';

/** A product with tanks also has the fields of buildDipValues. */
export type StockValues = { count: string; isNotCounted: string };

interface StockedProduct {
  product: Product;
  /** From the stored entries. */
  figures: StockFigures;
}

export interface StockRow
  extends DraftRow<StockValues>, StockedProduct, ProductItem {
  record: StockLine | undefined;
  /** Empty when the count is typed in one field. */
  tanks: Tank[];
}

export interface ParsedCount {
  status: 'blank' | 'invalid' | 'notCounted' | 'counted';
  /** With the typed count. */
  figures: StockFigures;
  dips: ParsedDip[];
  error?: string;
}

export function listStockedProducts({
  detail,
  products,
}: Wizard): StockedProduct[] {
  const figuresByProductId = new Map(
    detail.stock.map((figures) => [figures.productId, figures]),
  );
  return products.flatMap((product) => {
    const figures = figuresByProductId.get(product.id);
    return figures ? [{ product, figures }] : [];
  });
}

function getDefaultValues(
  line: StockLine | undefined,
  context: InputContext,
): StockValues {
  const dipValues: RowValues = {};
  for (const dip of line?.dips ?? []) {
    Object.assign(
      dipValues,
      buildDipValues(dip.tankId, formatDip(dip, context)),
    );
  }
  return {
    ...dipValues,
    count: context.formatters.formatDecimalInput(line?.closingCounted),
    isNotCounted: line?.closingCounted === null ? CHECKED : '',
  };
}

export function buildStockRows(wizard: Wizard): StockRow[] {
  const linesByProductId = new Map(
    wizard.detail.stockLines.map((line) => [line.productId, line]),
  );
  const tanksByProductId = groupItems(wizard.tanks, (tank) => tank.productId);

  return listStockedProducts(wizard).map(({ product, figures }) => {
    const line = linesByProductId.get(product.id);
    const tanks = listDippedTanks(tanksByProductId.get(product.id) ?? [], line);
    return {
      id: product.id,
      product,
      figures,
      tanks,
      record: line,
      defaultValues: getDefaultValues(line, wizard.inputContext),
      inputIds: tanks.length > 0 ? tanks.map(({ id }) => id) : [product.id],
    };
  });
}

export function parseStockRow(
  row: StockRow,
  entry: DraftEntry | undefined,
  { detail, inputContext }: Wizard,
): ParsedCount {
  const values = getRowValues(row, entry);
  const dips = row.tanks.map((tank) => {
    const storedDip = row.record?.dips?.find(
      ({ tankId }) => tankId === tank.id,
    );
    return parseDip(
      { tank, unit: row.product.unit, values, storedDip },
      inputContext,
    );
  });

  function buildResult(
    status: ParsedCount['status'],
    closingCounted: string | null,
    error?: string,
  ): ParsedCount {
    const figures = calculateStockFigures(
      { ...row.figures, closingCounted },
      detail.varianceTolerancePct,
    );
    return { status, figures, dips, error };
  }

  if (values.isNotCounted === CHECKED) {
    return buildResult('notCounted', null);
  }
  if (isRowBlank(row, entry)) {
    return buildResult('blank', null, inputContext.t('stock.countRequired'));
  }
  if (dips.length > 0) {
    const volumes = dips.flatMap(({ dip }) => (dip ? [dip.volume] : []));
    return volumes.length === dips.length
      ? buildResult('counted', sumDecimals(volumes))
      : buildResult('invalid', null);
  }
  const { value, error } = inputContext.parseQuantity(values.count);
  return buildResult(value === null ? 'invalid' : 'counted', value, error);
}

/** Returns true when the row has no count, no dip and no "Not counted" mark. */
export function isRowBlank(
  row: StockRow,
  entry: DraftEntry | undefined,
): boolean {
  const { count, isNotCounted, ...dipValues }: RowValues & StockValues =
    getRowValues(row, entry);
  const texts = row.tanks.length > 0 ? Object.values(dipValues) : [count];
  return isNotCounted !== CHECKED && texts.every((text) => text.trim() === '');
}

/** Returns the id of the first input that prevents a save. */
export function findInvalidInputId(
  rows: readonly StockRow[],
  entries: DraftEntries,
  wizard: Wizard,
): string | undefined {
  for (const row of rows) {
    const { status, dips } = parseStockRow(row, entries[row.id], wizard);
    if (status === 'blank' || status === 'invalid') {
      return dips.find(({ dip }) => dip === null)?.tank.id ?? row.id;
    }
  }
  return undefined;
}

/** Expects valid rows. */
export function buildStockStepEdits(
  rows: readonly StockRow[],
  entries: DraftEntries,
  wizard: Wizard,
): RecordEdit[] {
  const { balanceId, station } = wizard.detail;
  const lineEdits = rows.flatMap((row) => {
    const entry = entries[row.id];
    if (!entry) {
      return [];
    }
    const { status, figures, dips } = parseStockRow(row, entry, wizard);
    const hasDips = status === 'counted' && dips.length > 0;
    return listChangedEdits({
      entity: 'stockLine',
      recordId: deriveStockLineId(balanceId, row.product.id),
      storedRecord: row.record,
      baseOpId: entry.baseOpId,
      currency: station.currency,
      payload: {
        balanceId,
        productId: row.product.id,
        unit: row.product.unit,
        closingCounted: figures.closingCounted,
        dips: hasDips ? dips.flatMap(({ dip }) => (dip ? [dip] : [])) : null,
      },
    });
  });
  return [...buildDayEdits(wizard, BALANCE_STEPS.stock), ...lineEdits];
}
