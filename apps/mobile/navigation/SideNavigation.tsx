import {
  Column,
  createStyles,
  Divider,
  Icon,
  Logo,
  Row,
  Text,
  useWidthClass,
} from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useSyncSummary } from '@/features/sync/hooks/useSyncSummary';

import type { NavigationBarProps } from './BottomTabBar';
import { NavigationItem } from './NavigationItem';
import { useDestinationGroups } from './useDestinationGroups';

const SIDEBAR_WIDTH = 232;
const RAIL_WIDTH = 96;

/** The sidebar of an expanded window, or the rail of a medium one. */
export function SideNavigation({
  routeName,
  insets,
}: NavigationBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const groups = useDestinationGroups();
  const syncSummary = useSyncSummary();
  const isSidebar = useWidthClass() === 'expanded';
  const variant = isSidebar ? 'sidebar' : 'rail';
  const justify = isSidebar ? 'flex-start' : 'center';

  return (
    <View
      role="navigation"
      aria-label={t('navigation.label')}
      style={[
        styles.container,
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingTop: insets.top,
          width: insets.left + (isSidebar ? SIDEBAR_WIDTH : RAIL_WIDTH),
        },
      ]}
    >
      <ScrollView contentContainerStyle={[styles.content, styles[variant]]}>
        <Row gap="md" justify={justify} style={styles.brand}>
          <Logo />
          {isSidebar && <Text variant="heading">{t('appName')}</Text>}
        </Row>
        {groups.map(({ section, destinations }) => (
          <Column
            key={section}
            gap="sm"
            style={[styles.group, section === 'settings' && styles.lastGroup]}
          >
            {isSidebar && section !== 'settings' && (
              <Text variant="overline" style={styles.groupTitle}>
                {t(`navigation.${section}`)}
              </Text>
            )}
            <View role="tablist">
              {destinations.map((destination) => (
                <NavigationItem
                  key={destination.id}
                  destination={destination}
                  isSelected={destination.routeName === routeName}
                  variant={variant}
                />
              ))}
            </View>
          </Column>
        ))}
        <Divider />
        <Row gap="md" justify={justify} style={styles.syncStatus}>
          <Icon
            name={syncSummary.icon}
            tone={syncSummary.tone}
            size={22}
            label={isSidebar ? undefined : syncSummary.label}
          />
          {isSidebar && (
            <Text variant="small" tone="secondary">
              {syncSummary.label}
            </Text>
          )}
        </Row>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  container: {
    backgroundColor: colors.card,
    borderColor: colors.divider,
    borderRightWidth: 1,
  },
  content: { flexGrow: 1, paddingTop: spacing.xl },
  sidebar: { paddingHorizontal: spacing.md },
  rail: { paddingHorizontal: spacing.sm },
  brand: { paddingBottom: spacing.sm, paddingHorizontal: spacing.md },
  group: { paddingBottom: spacing.sm, paddingTop: spacing.lg },
  lastGroup: { marginTop: 'auto' },
  groupTitle: { paddingHorizontal: spacing.md },
  syncStatus: { paddingHorizontal: spacing.md, paddingVertical: spacing.lg },
}));
