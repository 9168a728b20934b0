import { useWindowDimensions } from 'react-native';
import {
  groupItems,
  type Product,
  type ProductCategory,
} from '@forecount/domain';
import {
  matchesSearch,
  useFocusOrder,
  type FocusOrder,
  type ListRef,
} from '@forecount/ui';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

/** A longer list gets a search field and category sections. */
const MAX_SHORT_LIST_LENGTH = 12;

export interface ProductItem {
  product: Product;
  /** The inputs that the Next key visits, in order. */
  inputIds: string[];
}

export interface ProductListState<Item extends ProductItem> {
  /** A category is a section header. */
  listItems: (Item | ProductCategory)[];
  isLong: boolean;
  searchText: string;
  setSearchText: (text: string) => void;
  setList: (list: ListRef<Item | ProductCategory> | null) => void;
  onScroll: () => void;
  focusOrder: FocusOrder;
  /** Scrolls to an input and focuses it, also when its row is filtered out or not mounted. */
  revealInput: (inputId: string) => void;
}

/**
 * Keeps the first visible item in view when a rotation changes the heights of
 * the items above it. Returns the list's scroll handler.
 */
function useScrollAnchor<Item>(list: ListRef<Item> | null): () => void {
  const { width } = useWindowDimensions();
  const anchorIndex = useRef(0);

  useEffect(() => {
    if (anchorIndex.current > 0) {
      void list?.scrollToIndex({ index: anchorIndex.current, animated: false });
    }
  }, [width, list]);

  return () => {
    anchorIndex.current = list?.getFirstVisibleIndex() ?? 0;
  };
}

/** headerInputIds are the inputs above the first product. */
export function useProductList<Item extends ProductItem>(
  items: readonly Item[],
  headerInputIds: readonly string[] = [],
): ProductListState<Item> {
  const [list, setList] = useState<ListRef<Item | ProductCategory> | null>(
    null,
  );
  const [searchText, setSearchText] = useState('');
  const [revealRequest, setRevealRequest] = useState<{ inputId: string }>();

  const onScroll = useScrollAnchor(list);

  const isLong = items.length > MAX_SHORT_LIST_LENGTH || searchText !== '';
  const matchingItems = items.filter(({ product }) =>
    matchesSearch(product.name, searchText),
  );
  const listItems = isLong
    ? [...groupItems(matchingItems, ({ product }) => product.category)].flatMap(
        ([category, sectionItems]) => [category, ...sectionItems],
      )
    : matchingItems;
  const listInputIds = matchingItems.flatMap((item) => item.inputIds);
  const focusOrder = useFocusOrder([...headerInputIds, ...listInputIds]);

  const scrollToInput = useEffectEvent(async (inputId: string) => {
    const index = listItems.findIndex(
      (item) => typeof item !== 'string' && item.inputIds.includes(inputId),
    );
    if (index === -1) {
      list?.scrollToTop({ animated: false });
    } else {
      await list?.scrollToIndex({ index, viewPosition: 0.2, animated: false });
    }
    focusOrder.focusInput(inputId);
  });

  useEffect(() => {
    if (revealRequest) {
      void scrollToInput(revealRequest.inputId);
    }
  }, [revealRequest]);

  function revealInput(inputId: string): void {
    if (!listInputIds.includes(inputId)) {
      setSearchText('');
    }
    setRevealRequest({ inputId });
  }

  return {
    listItems,
    isLong,
    searchText,
    setSearchText: (text) => {
      setSearchText(text);
      list?.scrollToTop({ animated: false });
    },
    setList,
    onScroll,
    focusOrder,
    revealInput,
  };
}
