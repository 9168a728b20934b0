import {
  type Action,
  Button,
  Column,
  createStyles,
  Row,
  useWidthClass,
} from '@forecount/ui';
import type { ReactNode } from 'react';

interface UnresolvedEntryRowProps {
  /** Beside the text when they fit, else below it. */
  actions?: { reject: Action; accept: Action };
  testID: string;
  children: ReactNode;
}

/** The layout of an entry that waits for a decision. */
export function UnresolvedEntryRow({
  actions,
  testID,
  children,
}: UnresolvedEntryRowProps): ReactNode {
  const styles = useStyles();
  const isCompact = useWidthClass() === 'compact';
  return (
    <Row testID={testID} gap="md" wrap style={styles.row}>
      <Column gap="xs" style={styles.texts}>
        {children}
      </Column>
      {actions && (
        <Row
          gap="sm"
          wrap
          style={isCompact ? styles.compactActions : styles.actions}
        >
          <Button
            variant="secondary"
            style={styles.button}
            {...actions.reject}
          />
          <Button variant="tinted" style={styles.button} {...actions.accept} />
        </Row>
      )}
    </Row>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { paddingVertical: spacing.md },
  texts: { flexBasis: 320, flexGrow: 1, flexShrink: 1 },
  actions: { maxWidth: '100%' },
  compactActions: { width: '100%' },
  button: { flexGrow: 1 },
}));
