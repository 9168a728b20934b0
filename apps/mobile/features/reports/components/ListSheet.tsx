import { DividedRows, List, Sheet, Text, type SheetProps } from '@forecount/ui';
import { useIsFocused } from 'expo-router';
import { Fragment, type ReactNode } from 'react';

export interface RowListProps<Row> {
  rows: readonly Row[];
  getKey: (row: Row) => string;
  renderRow: (row: Row) => ReactNode;
  /** An explanation below the rows. */
  note?: string;
}

type ListSheetProps<Row> = RowListProps<Row> &
  Pick<SheetProps, 'children' | 'onClose' | 'subtitle' | 'title' | 'width'>;

/** A longer list is virtualised, in a sheet of full height. */
const MAX_SHORT_LIST_LENGTH = 10;

export function ListSheet<Row>({
  rows,
  getKey,
  renderRow,
  note,
  children,
  ...sheetProps
}: ListSheetProps<Row>): ReactNode {
  const isFocused = useIsFocused();
  const isShort = rows.length <= MAX_SHORT_LIST_LENGTH;
  const footer = note ? (
    <Text variant="caption" tone="secondary">
      {note}
    </Text>
  ) : null;

  // A row can open a balance. The sheet would cover it, so it hides until the user returns.
  if (!isFocused) {
    return null;
  }
  return (
    <Sheet {...sheetProps} scroll={isShort}>
      {isShort ? (
        <>
          <DividedRows>
            {rows.map((row) => (
              <Fragment key={getKey(row)}>{renderRow(row)}</Fragment>
            ))}
          </DividedRows>
          {footer}
        </>
      ) : (
        <List
          appearance="plain"
          data={rows}
          keyExtractor={getKey}
          renderItem={({ item }) => renderRow(item)}
          ListFooterComponent={footer}
        />
      )}
      {children}
    </Sheet>
  );
}
