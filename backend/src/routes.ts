import { accountRoutes } from './account/routes.js';
import { authRoutes } from './auth/routes.js';
import { encouragementRoutes } from './encouragements/routes.js';
import { entitlementRoutes } from './entitlements/routes.js';
import { healthRoutes } from './health/routes.js';
import type { Route } from './http/route.js';
import { locationRoutes } from './location/routes.js';
import { pairingRoutes } from './pairings/routes.js';
import { partnerRoutes } from './partner/routes.js';
import { pushRoutes } from './push/routes.js';
import { stepRoutes } from './steps/routes.js';

/** Express tests routes in order, so the most frequent come first. */
export const routes: Route[] = [
  ...locationRoutes,
  ...partnerRoutes,
  ...healthRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...stepRoutes,
  ...pairingRoutes,
  ...encouragementRoutes,
  ...pushRoutes,
  ...entitlementRoutes,
];
