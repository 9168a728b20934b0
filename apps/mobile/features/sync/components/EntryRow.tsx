import { Column, createStyles, Row } from '@forecount/ui';
import type { ReactNode } from 'react';

interface EntryRowProps {
  /** Beside the text when they fit, else below it. */
  actions: ReactNode;
  testID: string;
  children: ReactNode;
}

/** The layout of an entry that waits for a decision. */
export function EntryRow({
  actions,
  testID,
  children,
}: EntryRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Row testID={testID} gap="md" wrap style={styles.row}>
      <Column gap="xs" style={styles.texts}>
        {children}
      </Column>
      {Boolean(actions) && (
        <Row gap="sm" wrap style={styles.actions}>
          {actions}
        </Row>
      )}
    </Row>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { paddingVertical: spacing.md },
  texts: { flexBasis: 320, flexGrow: 1, flexShrink: 1 },
  actions: { maxWidth: '100%' },
}));
