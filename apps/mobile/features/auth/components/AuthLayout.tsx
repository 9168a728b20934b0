import {
  Column,
  createStyles,
  Logo,
  Screen,
  Text,
  useWidthClass,
} from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const LOGO_SIZE = 88;
const FORM_MAX_WIDTH = 420;

interface AuthLayoutProps {
  title: string;
  subtitle: string;
  /** Replaces the brand panel with a small logo in a compact window. */
  hasLongForm?: boolean;
  children: ReactNode;
}

/** The brand panel above the form, or beside it in an expanded window. */
export function AuthLayout({
  title,
  subtitle,
  hasLongForm = false,
  children,
}: AuthLayoutProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const widthClass = useWidthClass();
  const isTwoPane = widthClass === 'expanded';
  const hasBrandPanel = !hasLongForm || widthClass !== 'compact';

  return (
    <Screen>
      <View style={[styles.panes, isTwoPane && styles.sideBySide]}>
        {hasBrandPanel ? (
          <View style={[styles.brand, isTwoPane && styles.half]}>
            <Logo size={LOGO_SIZE} />
            <Text variant="display">{t('appName')}</Text>
          </View>
        ) : (
          <Logo />
        )}
        <Column
          align="center"
          justify="center"
          style={isTwoPane && styles.half}
        >
          <Column gap="xxl" style={styles.form}>
            <Column gap="md">
              <Text variant="display" heading>
                {title}
              </Text>
              <Text tone="secondary">{subtitle}</Text>
            </Column>
            <Column gap="md">{children}</Column>
          </Column>
        </Column>
      </View>
    </Screen>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  panes: { flexGrow: 1, gap: spacing.xxl, padding: spacing.sm },
  sideBySide: { flexDirection: 'row' },
  half: { flexBasis: 0, flexGrow: 1 },
  brand: {
    alignItems: 'center',
    backgroundColor: colors.tint,
    borderRadius: radius.card * 2,
    flexGrow: 1,
    gap: spacing.lg,
    justifyContent: 'center',
    paddingVertical: spacing.xl,
  },
  form: { maxWidth: FORM_MAX_WIDTH, width: '100%' },
}));
