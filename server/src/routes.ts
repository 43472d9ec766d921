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
import { documentRoutes } from './modules/documents/routes.ts';
import { certificateRoutes } from './modules/certificates/routes.ts';
import { erasureRoutes } from './modules/erasure/routes.ts';
import { studyRoutes } from './modules/study/routes.ts';
import { assessmentRoutes } from './modules/assessments/routes.ts';
import { olympiadRoutes } from './modules/olympiads/routes.ts';
import { officeBookingRoutes } from './modules/office-bookings/routes.ts';
import { reportRoutes } from './modules/reports/routes.ts';
import { bookingChangeRoutes } from './modules/booking-changes/routes.ts';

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
  ...documentRoutes,
  ...certificateRoutes,
  ...erasureRoutes,
  ...studyRoutes,
  ...assessmentRoutes,
  ...olympiadRoutes,
  ...officeBookingRoutes,
  ...reportRoutes,
  ...bookingChangeRoutes,
];
