import type { ReactNode } from 'react';
import { toast, Toaster as SonnerToaster } from 'sonner-native';

import { type Action, Button } from '../controls/Button';
import { Icon } from '../primitives/Icon';
import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/ThemeProvider';

interface ToastOptions {
  type?: 'success' | 'error' | 'info';
  action?: Pick<Action, 'label' | 'onPress'>;
}

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;

export function showToast(
  message: string,
  { type = 'success', action }: ToastOptions = {},
): void {
  const toastId = toast[type](message, {
    duration: action || type === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS,
    // The library's own button has no accessibility role.
    action: action && (
      <Button
        variant="tinted"
        label={action.label}
        onPress={() => {
          toast.dismiss(toastId);
          action.onPress();
        }}
      />
    ),
  });
}

/** Mount once, after the navigator. */
export function Toaster(): ReactNode {
  const styles = useStyles();
  const { colorScheme } = useTheme();

  return (
    <SonnerToaster
      theme={colorScheme}
      position="top-center"
      icons={{
        success: <Icon name="check-circle-outline" tone="positive" />,
        error: <Icon name="alert-circle-outline" tone="negative" />,
        info: <Icon name="information-outline" tone="accent" />,
      }}
      toastOptions={{
        toastContainerStyle: styles.container,
        style: styles.toast,
        titleStyle: styles.title,
        textContainerStyle: styles.content,
        buttonsStyle: styles.buttons,
      }}
    />
  );
}

const useStyles = createStyles(({ colors, radius, spacing, typography }) => ({
  container: { alignSelf: 'center', maxWidth: 440, width: '100%' },
  toast: {
    paddingVertical: spacing.md,
    backgroundColor: colors.card,
    borderColor: colors.divider,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  title: {
    ...typography.bodyMedium,
    color: colors.text,
    flex: 1,
    fontWeight: 'normal',
  },
  content: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  buttons: { marginBottom: 0, marginTop: 0 },
}));
