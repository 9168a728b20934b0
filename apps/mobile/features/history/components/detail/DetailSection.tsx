import {
  type Action,
  Button,
  Column,
  DividedRows,
  Divider,
  SectionHeader,
} from '@forecount/ui';
import { Children, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

const INITIAL_ROW_COUNT = 8;
const ADDED_ROW_COUNT = 50;

interface DetailSectionProps {
  title: string;
  action?: Action;
  children: ReactNode;
}

/** Divided rows under a heading. Renders nothing without rows, and only the first rows of a long section. */
export function DetailSection({
  title,
  action,
  children,
}: DetailSectionProps): ReactNode {
  const { t } = useTranslation('history');
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  const rows = Children.toArray(children);
  const nextCount = Math.min(rows.length - visibleCount, ADDED_ROW_COUNT);

  if (rows.length === 0) {
    return null;
  }
  return (
    <Column>
      <Column gap="sm">
        <SectionHeader title={title} action={action} />
        <Divider />
      </Column>
      <DividedRows>
        {rows.slice(0, visibleCount)}
        {nextCount > 0 && (
          <Button
            variant="link"
            label={t('detail.showMore', { rowCount: nextCount })}
            onPress={() => setVisibleCount(visibleCount + nextCount)}
          />
        )}
      </DividedRows>
    </Column>
  );
}
