import type { Route } from './http/defineRoute.ts';
import { authRoutes } from './modules/auth/routes.ts';
import { dashboardRoutes } from './modules/dashboard/routes.ts';
import { flightRoutes } from './modules/flights/routes.ts';
import { guideRoutes } from './modules/guides/routes.ts';
import { healthRoutes } from './modules/health/routes.ts';
import { hotelRoutes } from './modules/hotels/routes.ts';
import { importRoutes } from './modules/import/routes.ts';
import { issueRoutes } from './modules/issues/routes.ts';
import { meetingRoutes } from './modules/meetings/routes.ts';
import { notificationRoutes } from './modules/notifications/routes.ts';
import { pilgrimRoutes } from './modules/pilgrims/routes.ts';
import { receptionRoutes } from './modules/reception/routes.ts';
import { roomRoutes } from './modules/rooms/routes.ts';
import { staffRoutes } from './modules/staff/routes.ts';
import { stayRoutes } from './modules/stays/routes.ts';
import { syncRoutes } from './modules/sync/routes.ts';
import { taskRoutes } from './modules/tasks/routes.ts';
import { teamRoutes } from './modules/teams/routes.ts';

export const routes: Route[] = [
  ...authRoutes,
  ...dashboardRoutes,
  ...flightRoutes,
  ...guideRoutes,
  ...healthRoutes,
  ...hotelRoutes,
  ...importRoutes,
  ...issueRoutes,
  ...meetingRoutes,
  ...notificationRoutes,
  ...pilgrimRoutes,
  ...receptionRoutes,
  ...roomRoutes,
  ...staffRoutes,
  ...stayRoutes,
  ...syncRoutes,
  ...taskRoutes,
  ...teamRoutes,
];
