import {
  List,
  SearchInput,
  SectionHeader,
  StateMessage,
  type TableColumn,
} from '@forecount/ui';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncNow } from '@/workspace/useSyncStatus';

import type { ProductItem, ProductListState } from '../hooks/useProductList';
import { useStepLayout } from '../hooks/useStepLayout';

/** Keeps the row after the last visible one mounted, so that Next can focus it. */
const DRAW_DISTANCE = 500;

interface StepProductListProps<Item extends ProductItem> {
  state: ProductListState<Item>;
  columns: readonly TableColumn[];
  renderItem: (item: Item) => ReactNode;
  /** The step's controls, shown here where StepFrame has no title to put them beside. */
  controls?: ReactNode;
  /** Hidden during a search. */
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
}

export function StepProductList<Item extends ProductItem>({
  state: { listItems, isLong, searchText, setSearchText, setList, onScroll },
  columns,
  renderItem,
  controls,
  header,
  footer,
  emptyState,
}: StepProductListProps<Item>): ReactNode {
  const { t } = useTranslation(['balance', 'common']);
  const { hasTable, hasTitle } = useStepLayout();
  const syncNow = useSyncNow();
  const isSearching = searchText !== '';
  const noMatchState = (
    <StateMessage
      icon="magnify"
      title={t('common:ui.noMatch')}
      secondaryAction={{
        label: t('clearSearch'),
        onPress: () => setSearchText(''),
      }}
    />
  );

  const searchInput = isLong && (
    <SearchInput
      label={t('searchProducts')}
      value={searchText}
      onChange={setSearchText}
    />
  );
  // In a small window these scroll with the rows, to leave room above the keyboard.
  const hasScrollingControls = !hasTitle && (isLong || Boolean(controls));
  const hasSections = header !== undefined && !isSearching;
  const listHeader = (
    <>
      {hasScrollingControls && controls}
      {hasScrollingControls && searchInput}
      {hasSections && header}
    </>
  );

  return (
    <>
      {hasTitle && searchInput}
      <List
        ref={setList}
        data={listItems}
        appearance={hasTable ? 'card' : 'spaced'}
        columns={columns}
        drawDistance={DRAW_DISTANCE}
        keyExtractor={(item) =>
          typeof item === 'string' ? item : item.product.id
        }
        isSectionHeader={(item) => typeof item === 'string'}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <SectionHeader title={t(`common:productCategories.${item}`)} />
          ) : (
            renderItem(item)
          )
        }
        onScroll={onScroll}
        onRefresh={syncNow}
        ListHeaderComponent={
          hasScrollingControls || hasSections ? listHeader : undefined
        }
        ListFooterComponent={footer}
        ListEmptyComponent={isSearching ? noMatchState : emptyState}
      />
    </>
  );
}
