import { Button, DividedRows } from '@forecount/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const PAGE_ROW_COUNT = 20;

interface PagedRowsProps<Item> {
  items: readonly Item[];
  /** Returns an element with a key. */
  renderItem: (item: Item) => ReactNode;
}

/** Divided rows inside a card, of which only the first are rendered until more are requested. */
export function PagedRows<Item>({
  items,
  renderItem,
}: PagedRowsProps<Item>): ReactNode {
  const { t } = useTranslation('balance');
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  const hiddenCount = items.length - rowCount;

  return (
    <DividedRows>
      {items.slice(0, rowCount).map(renderItem)}
      {hiddenCount > 0 && (
        <Button
          variant="link"
          label={t('showMore', {
            count: Math.min(hiddenCount, PAGE_ROW_COUNT),
          })}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </DividedRows>
  );
}
