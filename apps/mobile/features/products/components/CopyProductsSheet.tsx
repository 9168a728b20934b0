import type { Product, Station } from '@forecount/domain';
import {
  CheckboxRow,
  Column,
  FormSheet,
  List,
  NumberInput,
  Select,
  showToast,
  StateMessage,
  useAppForm,
  type ListRef,
} from '@forecount/ui';
import { useSelector } from '@tanstack/react-form';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/QueryBoundary';
import { useFormatters } from '@/formatting/useFormatters';
import { useFieldSchemas } from '@/forms/useFieldSchemas';
import { useSaveEdits } from '@/workspace/useSaveEdits';

import {
  useStationProducts,
  type ProductWithPrices,
} from '../hooks/useStationProducts';
import { buildProductCopy, listMissingProducts } from '../models/productCopy';

interface CopyProductsSheetProps {
  station: Station;
  stationProducts: readonly Product[];
  sourceStations: readonly Station[];
  initialSource: Station;
  onClose: () => void;
}

interface CopyFormValues {
  excludedIds: string[];
  priceTextById: Record<string, string>;
}

const DEFAULT_VALUES: CopyFormValues = { excludedIds: [], priceTextById: {} };

export function CopyProductsSheet({
  station,
  stationProducts,
  sourceStations,
  initialSource,
  onClose,
}: CopyProductsSheetProps): ReactNode {
  const { t } = useTranslation(['products', 'common']);
  const { formatUnitPrice } = useFormatters();
  const priceSchema = useFieldSchemas().unitPrice(station.currency);
  const { saveEdits, errorMessage } = useSaveEdits();
  const listRef = useRef<ListRef<ProductWithPrices>>(null);
  const [sourceId, setSourceId] = useState(initialSource.id);
  const source =
    sourceStations.find(({ id }) => id === sourceId) ?? initialSource;
  const needsPrices = source.currency !== station.currency;
  const query = useStationProducts(source);
  // The query keeps the previous source's products while the next ones load.
  const sourceProducts = (query.data ?? []).filter(
    (product) => product.stationId === source.id && !product.archived,
  );
  const products = listMissingProducts(sourceProducts, stationProducts);

  async function copyProducts({
    excludedIds,
    priceTextById,
  }: CopyFormValues): Promise<void> {
    const edits = [];
    for (const [index, product] of products.entries()) {
      if (excludedIds.includes(product.id)) {
        continue;
      }
      const unitPrice = needsPrices
        ? priceSchema.safeParse(priceTextById[product.id] ?? '').data
        : product.currentPrice;
      if (unitPrice === undefined) {
        void listRef.current?.scrollToIndex({ index, animated: true });
        return;
      }
      edits.push(buildProductCopy(station, product, unitPrice));
    }
    if (await saveEdits(edits)) {
      showToast(t('copy.done', { count: edits.length }));
      onClose();
    }
  }

  const form = useAppForm({
    defaultValues: DEFAULT_VALUES,
    onSubmit: ({ value }) => copyProducts(value),
  });
  const { excludedIds, priceTextById } = useSelector(
    form.store,
    (state) => state.values,
  );
  const showsErrors = useSelector(
    form.store,
    (state) => state.submissionAttempts > 0,
  );
  const selectedCount = products.filter(
    ({ id }) => !excludedIds.includes(id),
  ).length;
  const skippedCount = sourceProducts.length - products.length;

  function renderProduct({
    id,
    name,
    unit,
    currentPrice,
  }: ProductWithPrices): ReactNode {
    const isSelected = !excludedIds.includes(id);
    const priceText = priceTextById[id] ?? '';
    return (
      <Column>
        <CheckboxRow
          label={name}
          subtitle={formatUnitPrice(currentPrice, source.currency, unit)}
          value={isSelected}
          onChange={() =>
            form.setFieldValue(
              'excludedIds',
              isSelected
                ? [...excludedIds, id]
                : excludedIds.filter((excludedId) => excludedId !== id),
            )
          }
        />
        {needsPrices && isSelected && (
          <NumberInput
            key={id}
            hideLabel
            label={t('copy.priceLabel', { name })}
            unit={`${station.currency} / ${unit}`}
            value={priceText}
            error={
              showsErrors
                ? priceSchema.safeParse(priceText).error?.issues[0]?.message
                : undefined
            }
            onChange={(text) =>
              form.setFieldValue('priceTextById', {
                ...priceTextById,
                [id]: text,
              })
            }
          />
        )}
      </Column>
    );
  }

  const header = (
    <>
      <Select
        label={t('copy.source')}
        hint={
          needsPrices
            ? t('copy.currencyHint', {
                name: source.name,
                sourceCurrency: source.currency,
                currency: station.currency,
              })
            : undefined
        }
        options={sourceStations.map(({ id, name, currency }) => ({
          value: id,
          label: name,
          description: currency,
        }))}
        value={source.id}
        onChange={setSourceId}
      />
      {products.length > 0 && (
        <CheckboxRow
          label={t('copy.selectAll')}
          subtitle={
            skippedCount > 0
              ? t('copy.skipped', { count: skippedCount })
              : undefined
          }
          value={selectedCount === products.length}
          onChange={(selectsAll) =>
            form.setFieldValue(
              'excludedIds',
              selectsAll ? [] : products.map(({ id }) => id),
            )
          }
        />
      )}
    </>
  );

  return (
    <FormSheet
      form={form}
      scroll={false}
      title={t('copy.title')}
      subtitle={t('copy.subtitle')}
      submitLabel={
        selectedCount === 0
          ? t('common:actions.copy')
          : t('copy.submit', { count: selectedCount })
      }
      submitDisabled={selectedCount === 0}
      error={errorMessage}
      onClose={onClose}
    >
      <List
        ref={listRef}
        appearance="plain"
        data={products}
        keyExtractor={(product) => product.id}
        renderItem={({ item }) => renderProduct(item)}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <QueryBoundary query={query}>
            {() =>
              !query.isPlaceholderData && (
                <StateMessage
                  icon="check"
                  title={t('copy.empty')}
                  message={t('copy.emptyMessage', { name: source.name })}
                />
              )
            }
          </QueryBoundary>
        }
      />
    </FormSheet>
  );
}
