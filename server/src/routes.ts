import { healthRoute } from './http/health.ts';
import type { Route } from './http/route.ts';
import { assessmentRoutes } from './modules/assessments/routes.ts';
import { auditRoutes } from './modules/audit/routes.ts';
import { authRoutes } from './modules/auth/routes.ts';
import { batchManagementRoutes } from './modules/batch-management/routes.ts';
import { bookingChangeRoutes } from './modules/booking-changes/routes.ts';
import { broadcastRoutes } from './modules/broadcasts/routes.ts';
import { catalogueAdminRoutes } from './modules/catalogue/admin-routes.ts';
import { catalogueRoutes } from './modules/catalogue/routes.ts';
import { certificateRoutes } from './modules/certificates/routes.ts';
import { checkoutRoutes } from './modules/checkout/routes.ts';
import { coinRoutes } from './modules/coins/routes.ts';
import { credentialRoutes } from './modules/credentials/routes.ts';
import { documentRoutes } from './modules/documents/routes.ts';
import { enrolmentRoutes } from './modules/enrolments/routes.ts';
import { erasureRoutes } from './modules/erasure/routes.ts';
import { homeRoutes } from './modules/home/routes.ts';
import { importRoutes } from './modules/imports/routes.ts';
import { instituteSettingsRoutes } from './modules/institute-settings/routes.ts';
import { instituteRoutes } from './modules/institute/routes.ts';
import { membershipRoutes } from './modules/memberships/routes.ts';
import { notificationRoutes } from './modules/notifications/routes.ts';
import { officeBookingRoutes } from './modules/office-bookings/routes.ts';
import { olympiadRoutes } from './modules/olympiads/routes.ts';
import { paymentRoutes } from './modules/payments/routes.ts';
import { postRoutes } from './modules/posts/routes.ts';
import { reportRoutes } from './modules/reports/routes.ts';
import { settlementRoutes } from './modules/settlement/routes.ts';
import { studyRoutes } from './modules/study/routes.ts';
import { userRoutes } from './modules/users/routes.ts';
import { staffRoutes } from './modules/users/staff-routes.ts';

export const routes: Route[] = [
  healthRoute,
  ...assessmentRoutes,
  ...auditRoutes,
  ...authRoutes,
  ...batchManagementRoutes,
  ...broadcastRoutes,
  ...catalogueAdminRoutes,
  ...catalogueRoutes,
  ...certificateRoutes,
  ...checkoutRoutes,
  ...coinRoutes,
  ...credentialRoutes,
  ...documentRoutes,
  ...enrolmentRoutes,
  ...erasureRoutes,
  ...homeRoutes,
  ...importRoutes,
  ...instituteSettingsRoutes,
  ...instituteRoutes,
  ...membershipRoutes,
  ...notificationRoutes,
  ...officeBookingRoutes,
  ...olympiadRoutes,
  ...paymentRoutes,
  ...postRoutes,
  ...reportRoutes,
  ...bookingChangeRoutes,
  ...settlementRoutes,
  ...studyRoutes,
  ...userRoutes,
  ...staffRoutes,
];
