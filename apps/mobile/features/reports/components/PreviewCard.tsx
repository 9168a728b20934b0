import { Card, Column, DividedRows, Text } from '@forecount/ui';
import { useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { selectSection } from '../reportRoutes';
import { ListSheet, type RowListProps } from './ListSheet';

interface PreviewCardProps<Row> extends RowListProps<Row> {
  /** The value of the route's section parameter that opens the full list. */
  section: string;
  title: string;
  emptyMessage?: string;
  /** Separates the rows with dividers. */
  divided?: boolean;
  /** Replaces the card's rows; the full list still uses renderRow. */
  renderPreview?: (rows: readonly Row[]) => ReactNode;
  /** A sheet that a row opened. It is mounted over the full list when that is open. */
  children?: ReactNode;
}

const PREVIEW_ROW_COUNT = 5;

/** True when one of two cards with these row counts would be half empty beside the other. */
export function hasUnevenHeights(...rowCounts: number[]): boolean {
  const maxRowCount = Math.min(Math.max(...rowCounts), PREVIEW_ROW_COUNT);
  return Math.min(...rowCounts) <= maxRowCount / 2;
}

/** A card with the first rows of a list, and a link to all of them. */
export function PreviewCard<Row>({
  section,
  title,
  emptyMessage,
  divided = false,
  renderPreview,
  children,
  ...listProps
}: PreviewCardProps<Row>): ReactNode {
  const { t } = useTranslation('reports');
  const params = useLocalSearchParams();
  const { rows, getKey, renderRow, note } = listProps;
  const previewRows = rows.slice(0, PREVIEW_ROW_COUNT);
  const Rows = divided ? DividedRows : Column;
  const showAllAction = {
    label: t('showAll', { total: rows.length }),
    onPress: () => selectSection(section),
  };

  if (rows.length === 0) {
    return (
      <Card grow title={title} testID={`report-${section}`}>
        <Text variant="small" tone="secondary">
          {emptyMessage}
        </Text>
      </Card>
    );
  }
  return (
    <>
      <Card
        grow
        gap="sm"
        title={title}
        action={rows.length > previewRows.length ? showAllAction : undefined}
        testID={`report-${section}`}
      >
        {renderPreview?.(previewRows) ?? (
          <Rows>
            {previewRows.map((row) => (
              <Fragment key={getKey(row)}>{renderRow(row)}</Fragment>
            ))}
          </Rows>
        )}
        {note && (
          <Text variant="caption" tone="secondary">
            {note}
          </Text>
        )}
      </Card>
      {params.section === section ? (
        <ListSheet
          {...listProps}
          title={title}
          onClose={() => selectSection(undefined)}
        >
          {children}
        </ListSheet>
      ) : (
        children
      )}
    </>
  );
}
