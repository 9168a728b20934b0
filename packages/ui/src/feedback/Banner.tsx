import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type Action } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { Column, Row } from '../layout/Stack';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { TextSlot } from '../primitives/TextSlot';
import { useLabels } from '../theme/labels';
import { useTheme } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';

type BannerTone = 'accent' | 'secondary' | 'positive' | 'warning' | 'negative';

export interface BannerProps {
  title: string;
  message?: ReactNode;
  tone?: BannerTone;
  icon?: IconName;
  actions?: readonly Action[];
  onDismiss?: () => void;
  testID?: string;
}

const DEFAULT_ICONS: Record<BannerTone, IconName> = {
  accent: 'information-outline',
  secondary: 'information-outline',
  positive: 'check-circle-outline',
  warning: 'alert-outline',
  negative: 'alert-circle-outline',
};

export function Banner({
  title,
  message,
  tone = 'accent',
  icon,
  actions = [],
  onDismiss,
  testID,
}: BannerProps): ReactNode {
  const { tones } = useTheme();
  const labels = useLabels();

  return (
    <Row
      testID={testID}
      role={tone === 'negative' ? 'alert' : 'status'}
      aria-live="polite"
      align="flex-start"
      style={[styles.banner, { backgroundColor: tones[tone].fill }]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone]} size={19} tone={tone} />
      <Row flex={1} gap="md" wrap>
        <Column
          gap="xs"
          style={[styles.texts, Boolean(message) && styles.textsWithMessage]}
        >
          <Text variant="smallStrong" tone={tone}>
            {title}
          </Text>
          <TextSlot variant="small">{message}</TextSlot>
        </Column>
        {actions.length > 0 && (
          <Row wrap style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} variant="link" {...action} />
            ))}
          </Row>
        )}
      </Row>
      {onDismiss && (
        <View style={styles.dismissButton}>
          <IconButton
            icon="close"
            label={labels.dismiss}
            tone={tone}
            onPress={onDismiss}
          />
        </View>
      )}
    </Row>
  );
}

// Negative margins let the touch targets overlap the banner's padding.
const styles = StyleSheet.create({
  banner: {
    borderRadius: radius.control,
    gap: spacing.sm,
    padding: spacing.md,
  },
  texts: { flexBasis: '55%', flexGrow: 1 },
  // On a phone, the actions wrap below a message instead of narrowing it.
  textsWithMessage: { flexBasis: 280, flexShrink: 1 },
  actions: { columnGap: spacing.xl, marginVertical: -14, maxWidth: '100%' },
  dismissButton: {
    alignSelf: 'center',
    marginRight: -spacing.md,
    marginVertical: -14,
  },
});
