import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import {
  useAsyncHandler,
  type AsyncHandler,
} from '../controls/useAsyncHandler';
import { useTheme } from '../theme/ThemeProvider';

/** Returns a RefreshControl that spins until the promise of onRefresh settles. */
export function useRefreshControl(
  onRefresh: AsyncHandler | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const { isPending, runHandler } = useAsyncHandler(onRefresh);
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={runHandler}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
      tintColor={colors.textSecondary}
    />
  );
}
