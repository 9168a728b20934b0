import { useWidthClass } from '@forecount/ui';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { InterruptedFormSheet } from '@/features/recovery/components/InterruptedFormSheet';

import { BottomTabBar } from './BottomTabBar';
import { DESTINATIONS } from './destinations';
import { SideNavigation } from './SideNavigation';

/** One navigator serves every width, so a rotation keeps each screen's state. */
export function TabsLayout(): ReactNode {
  const insets = useSafeAreaInsets();
  const isCompact = useWidthClass() === 'compact';
  const NavigationBar = isCompact ? BottomTabBar : SideNavigation;
  // The bar covers the inset of its own edge.
  const screenInsets = isCompact
    ? { ...insets, bottom: 0 }
    : { ...insets, left: 0 };

  return (
    <SafeAreaInsetsContext value={screenInsets}>
      <Tabs
        backBehavior="history"
        screenOptions={{
          headerShown: false,
          tabBarPosition: isCompact ? 'bottom' : 'left',
        }}
        tabBar={({ state }) => (
          <NavigationBar
            routeName={state.routes[state.index]?.name}
            insets={insets}
          />
        )}
      >
        {DESTINATIONS.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
      <InterruptedFormSheet />
    </SafeAreaInsetsContext>
  );
}
