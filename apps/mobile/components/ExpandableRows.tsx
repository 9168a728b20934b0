import { Button, DividedRows } from '@forecount/ui';
import { Children, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

const INITIAL_ROW_COUNTS = { short: 8, long: 20 };
const ADDED_ROW_COUNT = 50;

interface ExpandableRowsProps {
  initialLength?: keyof typeof INITIAL_ROW_COUNTS;
  children: ReactNode;
}

/** Divided rows inside a scrolling page. It mounts the first few, and more on request. */
export function ExpandableRows({
  initialLength = 'short',
  children,
}: ExpandableRowsProps): ReactNode {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(
    INITIAL_ROW_COUNTS[initialLength],
  );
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
