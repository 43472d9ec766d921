import { healthRoute } from './http/health.ts';
import type { Route } from './http/route.ts';
import { authRoutes } from './modules/auth/routes.ts';
import { batchManagementRoutes } from './modules/batch-management/routes.ts';
import { catalogueRoutes } from './modules/catalogue/routes.ts';
import { checkoutRoutes } from './modules/checkout/routes.ts';
import { coinRoutes } from './modules/coins/routes.ts';
import { credentialRoutes } from './modules/credentials/routes.ts';
import { enrolmentRoutes } from './modules/enrolments/routes.ts';
import { homeRoutes } from './modules/home/routes.ts';
import { instituteRoutes } from './modules/institute/routes.ts';
import { membershipRoutes } from './modules/memberships/routes.ts';
import { paymentRoutes } from './modules/payments/routes.ts';
import { settlementRoutes } from './modules/settlement/routes.ts';
import { userRoutes } from './modules/users/routes.ts';

export const routes: Route[] = [
  healthRoute,
  ...authRoutes,
  ...batchManagementRoutes,
  ...catalogueRoutes,
  ...checkoutRoutes,
  ...coinRoutes,
  ...credentialRoutes,
  ...enrolmentRoutes,
  ...homeRoutes,
  ...instituteRoutes,
  ...membershipRoutes,
  ...paymentRoutes,
  ...settlementRoutes,
  ...userRoutes,
];
