import {
  Chip,
  ChipRow,
  Column,
  Divider,
  List,
  Row,
  SearchInput,
  SectionHeader,
  StateMessage,
  TableHeader,
  useGutters,
  useWidthClass,
  type ListRef,
  type TableColumn,
} from '@forecount/ui';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncNow } from '@/workspace/useSyncStatus';

import type { ProductWithPrices } from '../hooks/useStationProducts';
import {
  buildProductListItems,
  filterProducts,
  PRODUCT_FILTERS,
  type ProductFilter,
  type ProductListItem,
} from '../models/productList';
import { ProductRow } from './ProductRow';

interface ProductListProps {
  products: readonly ProductWithPrices[];
  currency: string;
}

export function ProductList({
  products,
  currency,
}: ProductListProps): ReactNode {
  const { t } = useTranslation(['products', 'common']);
  const widthClass = useWidthClass();
  const gutters = useGutters();
  const syncNow = useSyncNow();
  const listRef = useRef<ListRef<ProductListItem>>(null);
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<ProductFilter>('active');
  const isSearching = searchText.trim() !== '';
  const items = buildProductListItems(
    filterProducts(products, filter, searchText),
  );

  const tableColumns: TableColumn[] = [
    { key: 'product', title: t('columns.product'), flex: 2, stretch: true },
    { key: 'price', title: t('columns.price'), flex: 1.5, align: 'right' },
    { key: 'stock', title: t('columns.stock'), align: 'right' },
    { key: 'chevron', width: 24 },
  ];
  const columns = widthClass === 'compact' ? undefined : tableColumns;
  const chips = PRODUCT_FILTERS.map((value) => (
    <Chip
      key={value}
      label={t(`filters.${value}`, {
        total: filterProducts(products, value, searchText).length,
      })}
      selected={value === filter}
      onPress={() => setFilter(value)}
    />
  ));
  const resetAction = {
    label: t('noMatch.action'),
    onPress: () => {
      setSearchText('');
      setFilter('active');
    },
  };

  function changeSearchText(text: string): void {
    setSearchText(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <Row gap="sm">
        <Column flex={1}>
          <SearchInput
            label={t('search')}
            value={searchText}
            onChange={changeSearchText}
          />
        </Column>
        {widthClass === 'expanded' && chips}
      </Row>
      {widthClass !== 'expanded' && <ChipRow>{chips}</ChipRow>}
      <Column flex={1}>
        {columns && items.length > 0 && (
          <>
            <Column style={{ paddingHorizontal: gutters.card }}>
              <TableHeader columns={columns} />
            </Column>
            <Divider />
          </>
        )}
        <List
          key={filter}
          ref={listRef}
          data={items}
          keyExtractor={(item) => item.key}
          isSectionHeader={(item) => item.type === 'category'}
          onRefresh={syncNow}
          renderItem={({ item }) =>
            item.type === 'category' ? (
              <SectionHeader
                title={t(`common:productCategories.${item.key}`)}
                trailing={String(item.productCount)}
              />
            ) : (
              <ProductRow
                product={item.product}
                currency={currency}
                columns={columns}
              />
            )
          }
          ListEmptyComponent={
            <StateMessage
              icon={isSearching ? 'magnify' : 'package-variant-closed'}
              title={t(`noMatch.${isSearching ? 'search' : filter}`)}
              secondaryAction={
                isSearching || filter !== 'active' ? resetAction : undefined
              }
            />
          }
        />
      </Column>
    </>
  );
}
