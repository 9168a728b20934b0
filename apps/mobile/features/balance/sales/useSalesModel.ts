import { useDraftSelector } from '../draft/useDraft';
import { useWizard } from '../hooks/useWizard';
import { buildSalesModel, listFuelRowIds, type SalesModel } from './salesModel';

/** Renders the caller when a row is added or removed, and never for a keystroke. */
export function useSalesModel(): SalesModel {
  const wizard = useWizard();
  const storedModel = buildSalesModel(wizard, []);
  const listedRowIds = new Set([
    ...listFuelRowIds(storedModel),
    ...storedModel.saleRows.map((row) => row.id),
  ]);
  const addedRowIds = useDraftSelector((entries) =>
    Object.keys(entries).filter((rowId) => !listedRowIds.has(rowId)),
  );
  return addedRowIds.length === 0
    ? storedModel
    : buildSalesModel(wizard, addedRowIds);
}
