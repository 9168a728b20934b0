import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';

export function Divider(): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{
        height: 1,
        alignSelf: 'stretch',
        backgroundColor: colors.divider,
      }}
    />
  );
}
