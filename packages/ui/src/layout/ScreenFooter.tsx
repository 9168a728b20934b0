import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme/ThemeProvider';

interface ScreenFooterProps {
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

export function ScreenFooter({
  onHeightChange,
  children,
}: ScreenFooterProps): ReactNode {
  const { colors, spacing } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    // The open keyboard covers the bottom inset, so the offset cancels that padding.
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        onLayout={(event) =>
          onHeightChange(event.nativeEvent.layout.height - insets.bottom)
        }
        style={{
          backgroundColor: colors.card,
          borderTopColor: colors.divider,
          borderTopWidth: 1,
          paddingBottom: spacing.md + insets.bottom,
          paddingTop: spacing.md,
        }}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}
