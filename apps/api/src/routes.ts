import { healthRoutes } from './features/health/health.routes';
import type { Route } from './http/defineRoute';

export const apiRoutes: Route[] = [...healthRoutes];
