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

export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...stepRoutes,
  ...pairingRoutes,
  ...partnerRoutes,
  ...locationRoutes,
  ...encouragementRoutes,
  ...pushRoutes,
  ...entitlementRoutes,
];
