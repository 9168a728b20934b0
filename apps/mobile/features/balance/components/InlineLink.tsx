import { Button, createStyles, type Action } from '@forecount/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** A link as tall as a line of text. Its touch target overlaps the gaps around it. */
export function InlineLink(action: Action): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Button variant="link" {...action} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: {
    alignItems: 'flex-start',
    flexShrink: 1,
    marginVertical: -spacing.md,
  },
}));
