import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { use, type ReactElement, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { AsyncHandler } from '../controls/useAsyncHandler';
import {
  FooterHeightContext,
  KeyboardScrollView,
} from '../layout/KeyboardScrollView';
import { useRefreshControl } from '../layout/useRefreshControl';
import { useSurfaceStyles } from '../layout/useSurfaceStyles';
import { spacing } from '../theme/tokens';
import { useGutters } from '../theme/useGutters';
import { CardSegment } from './CardSegment';
import { TableHeader, type TableColumn } from './Table';

export type ListRef<Item> = FlashListRef<Item>;

export interface ListProps<Item> extends Omit<
  FlashListProps<Item>,
  'onRefresh' | 'renderItem'
> {
  data: readonly Item[];
  keyExtractor: (item: Item, index: number) => string;
  renderItem: (info: { item: Item; index: number }) => ReactNode;
  /**
   * - card: divided rows in a card that scrolls with them.
   * - spaced: a gap between items, which render their own Card.
   * - panel: rows that scroll inside a full-height card.
   * - plain: rows on the parent's background, as in a Sheet.
   */
  appearance?: 'card' | 'spaced' | 'panel' | 'plain';
  /** With the card appearance, a section header starts a new card below it. */
  isSectionHeader?: (item: Item) => boolean;
  /** With the card appearance, adds a TableHeader at the top of each card. */
  columns?: readonly TableColumn[];
  onRefresh?: AsyncHandler;
  ref?: Ref<ListRef<Item>>;
}

/** A virtualised, keyboard-aware list that fills its parent. */
export function List<Item>({
  data,
  renderItem,
  appearance = 'card',
  isSectionHeader,
  columns,
  onRefresh,
  ...listProps
}: ListProps<Item>): ReactNode {
  const surfaces = useSurfaceStyles();
  const gutters = useGutters();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const hasFooter = use(FooterHeightContext) > 0;
  const bottomMargin = gutters.page + (hasFooter ? 0 : insets.bottom);
  const isOnCard = appearance === 'panel' || appearance === 'plain';
  const sectionGap = isOnCard ? spacing.sm : gutters.section;

  function isRow(item: Item | undefined): boolean {
    return item !== undefined && !isSectionHeader?.(item);
  }

  function renderCell(info: { item: Item; index: number }): ReactElement {
    const { item, index } = info;
    const content = renderItem(info);

    if (!isRow(item)) {
      return (
        <View
          style={{
            paddingBottom: spacing.sm,
            paddingTop: index === 0 ? spacing.sm : spacing.xl,
          }}
        >
          {content}
        </View>
      );
    }
    const isFirst = !isRow(data[index - 1]);
    if (appearance === 'card') {
      return (
        <CardSegment
          header={columns && <TableHeader columns={columns} />}
          isFirst={isFirst}
          isLast={!isRow(data[index + 1])}
        >
          {content}
        </CardSegment>
      );
    }
    return (
      <View style={{ paddingTop: isOnCard || isFirst ? 0 : sectionGap }}>
        {content}
      </View>
    );
  }

  return (
    <View
      style={[
        { flex: 1 },
        appearance === 'panel' && [
          surfaces.card,
          { marginBottom: bottomMargin, overflow: 'hidden' },
        ],
      ]}
    >
      <FlashList
        data={data}
        renderItem={renderCell}
        getItemType={(item) => (isRow(item) ? 'row' : 'sectionHeader')}
        renderScrollComponent={KeyboardScrollView}
        refreshControl={refreshControl}
        // The default keeps a row that is inserted at the top out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={
          isOnCard
            ? { paddingHorizontal: gutters.card, paddingVertical: spacing.sm }
            : { paddingBottom: bottomMargin }
        }
        ListHeaderComponentStyle={{
          gap: sectionGap,
          paddingBottom: sectionGap,
        }}
        ListFooterComponentStyle={{ gap: sectionGap, paddingTop: sectionGap }}
        ListEmptyComponentStyle={{ paddingVertical: spacing.xl }}
        {...listProps}
      />
    </View>
  );
}
