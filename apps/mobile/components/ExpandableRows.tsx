import { Button, DividedRows } from '@forecount/ui';
import { Children, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

const INITIAL_ROW_COUNT = 8;
const ADDED_ROW_COUNT = 50;

/** Divided rows inside a scrolling page. It mounts the first few, and more on request. */
export function ExpandableRows({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  const rows = Children.toArray(children);
  const nextCount = Math.min(rows.length - visibleCount, ADDED_ROW_COUNT);

  return (
    <DividedRows>
      {rows.slice(0, visibleCount)}
      {nextCount > 0 && (
        <Button
          variant="link"
          label={t('actions.showMore', { rowCount: nextCount })}
          onPress={() => setVisibleCount(visibleCount + nextCount)}
        />
      )}
    </DividedRows>
  );
}
