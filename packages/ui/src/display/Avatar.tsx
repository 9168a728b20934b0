import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { createStyles } from '../theme/createStyles';
import { getInitials } from './getInitials';

export function Avatar({ name }: { name: string }): ReactNode {
  const styles = useStyles();
  const initials = getInitials(name);

  return (
    <View aria-hidden style={styles.avatar}>
      {initials === '' ? (
        <Icon name="account-outline" tone="accent" />
      ) : (
        <Text variant="smallStrong" tone="accent" allowFontScaling={false}>
          {initials}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  avatar: {
    alignItems: 'center',
    backgroundColor: colors.tint,
    borderRadius: radius.pill,
    height: 40,
    justifyContent: 'center',
    width: 40,
  },
}));
