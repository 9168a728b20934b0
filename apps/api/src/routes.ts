import { accountRoutes } from './features/accounts/accounts.routes';
import { authRoutes } from './features/auth/auth.routes';
import { healthRoutes } from './features/health/health.routes';
import { inviteRoutes } from './features/invites/invites.routes';
import { membershipRoutes } from './features/memberships/memberships.routes';
import { organisationRoutes } from './features/organisations/organisations.routes';
import { receiptRoutes } from './features/receipts/receipts.routes';
import { syncRoutes } from './features/sync/sync.routes';
import type { Route } from './http/defineRoute';

export const apiRoutes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...organisationRoutes,
  ...membershipRoutes,
  ...inviteRoutes,
  ...receiptRoutes,
  ...syncRoutes,
];
