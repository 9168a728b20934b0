import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { Row } from '../layout/Stack';
import { TextSlot } from '../primitives/TextSlot';
import { spacing } from '../theme/tokens';
import { RowFrame, type RowFrameProps } from './RowFrame';

export interface TableColumn {
  key: string;
  title?: string;
  /** A fixed width. Without it, columns share the free width by flex. */
  width?: number;
  flex?: number;
  align?: 'left' | 'right';
  /** Stretches the cell's content to the column width. Set it for inputs. */
  stretch?: boolean;
  /** Renders string cells in bold. */
  strong?: boolean;
}

function getCellStyle({
  width,
  flex = 1,
  align,
  stretch,
}: TableColumn): ViewStyle {
  const size = width === undefined ? { flex } : { width };
  if (stretch) return size;
  return { ...size, alignItems: align === 'right' ? 'flex-end' : 'flex-start' };
}

export function TableHeader({
  columns,
}: {
  columns: readonly TableColumn[];
}): ReactNode {
  return (
    <Row gap="md" align="flex-end" style={{ paddingVertical: spacing.md }}>
      {columns.map((column) => (
        <View key={column.key} style={getCellStyle(column)}>
          <TextSlot variant="overline" align={column.align}>
            {column.title}
          </TextSlot>
        </View>
      ))}
    </Row>
  );
}

interface TableRowProps extends Omit<RowFrameProps, 'style'> {
  columns: readonly TableColumn[];
  /** Cell content by column key. */
  cells: Record<string, ReactNode>;
}

/** Renders children below the cells, at the full row width. */
export function TableRow({
  columns,
  cells,
  children,
  ...frameProps
}: TableRowProps): ReactNode {
  return (
    <RowFrame {...frameProps} style={{ gap: spacing.sm }}>
      <Row gap="md">
        {columns.map((column) => (
          <View key={column.key} style={getCellStyle(column)}>
            <View style={{ maxWidth: '100%' }}>
              <TextSlot
                variant={column.strong ? 'bodyStrong' : 'body'}
                align={column.align}
                tabular={column.align === 'right'}
                accessibilityHint={column.title}
              >
                {cells[column.key]}
              </TextSlot>
            </View>
          </View>
        ))}
      </Row>
      {children}
    </RowFrame>
  );
}
