import type { Permission } from '@forecount/domain';
import type { IconName } from '@forecount/ui';
import type { Href } from 'expo-router';

export const SECTIONS = ['station', 'business', 'settings'] as const;
export type Section = (typeof SECTIONS)[number];

export interface Destination {
  id:
    | 'home'
    | 'history'
    | 'products'
    | 'expenses'
    | 'fuel'
    | 'customers'
    | 'reports'
    | 'stations'
    | 'teams'
    | 'settings'
    | 'more';
  /** File name in app/…/(tabs). */
  routeName: string;
  href: Href;
  icon: IconName;
  /** Absent when the sidebar does not list the destination. */
  section?: Section;
  permission?: Permission;
  isBottomTab?: boolean;
}

export const DESTINATIONS: Destination[] = [
  {
    id: 'home',
    routeName: 'index',
    href: '/',
    icon: 'home-outline',
    section: 'station',
    isBottomTab: true,
  },
  {
    id: 'history',
    routeName: 'history',
    href: '/history',
    icon: 'history',
    section: 'station',
    isBottomTab: true,
  },
  {
    id: 'products',
    routeName: 'products',
    href: '/products',
    icon: 'package-variant-closed',
    section: 'station',
    isBottomTab: true,
  },
  {
    id: 'expenses',
    routeName: 'expenses',
    href: '/expenses',
    icon: 'receipt-text-outline',
    section: 'station',
    isBottomTab: true,
  },
  {
    id: 'fuel',
    routeName: 'fuel',
    href: '/fuel',
    icon: 'gauge',
    section: 'station',
    permission: 'manage_products',
  },
  {
    id: 'customers',
    routeName: 'customers',
    href: '/customers',
    icon: 'account-cash-outline',
    section: 'station',
  },
  {
    id: 'reports',
    routeName: 'reports',
    href: '/reports',
    icon: 'chart-box-outline',
    section: 'business',
    permission: 'read_reports',
  },
  {
    id: 'stations',
    routeName: 'stations',
    href: '/stations',
    icon: 'gas-station-outline',
    section: 'business',
    permission: 'manage_stations',
  },
  {
    id: 'teams',
    routeName: 'teams',
    href: '/teams',
    icon: 'account-multiple-outline',
    section: 'business',
    permission: 'manage_members',
  },
  {
    id: 'settings',
    routeName: 'settings',
    href: '/settings',
    icon: 'cog-outline',
    section: 'settings',
  },
  {
    id: 'more',
    routeName: 'more',
    href: '/more',
    icon: 'dots-horizontal',
    isBottomTab: true,
  },
];

export const BOTTOM_TAB_DESTINATIONS = DESTINATIONS.filter(
  (destination) => destination.isBottomTab,
);

/** Returns true for a destination that a compact window reaches through More. */
export function isListedUnderMore(routeName: string | undefined): boolean {
  return DESTINATIONS.some(
    (destination) =>
      destination.routeName === routeName && !destination.isBottomTab,
  );
}
