import { createStyles } from '@forecount/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';

import { BOTTOM_TAB_DESTINATIONS, isListedUnderMore } from './destinations';
import { NavigationItem } from './NavigationItem';

export interface NavigationBarProps {
  routeName: string | undefined;
  insets: EdgeInsets;
}

export function BottomTabBar({
  routeName,
  insets,
}: NavigationBarProps): ReactNode {
  const styles = useStyles();
  const selectedRouteName = isListedUnderMore(routeName) ? 'more' : routeName;

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {BOTTOM_TAB_DESTINATIONS.map((destination) => (
        <NavigationItem
          key={destination.id}
          destination={destination}
          isSelected={destination.routeName === selectedRouteName}
          variant="tab"
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    backgroundColor: colors.card,
    borderColor: colors.divider,
    borderTopWidth: 1,
    flexDirection: 'row',
  },
}));
