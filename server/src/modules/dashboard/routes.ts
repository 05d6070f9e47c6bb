import { defineRoute } from '../../http/defineRoute.ts';
import { getOperationalDate } from '../../rules/operationalDay.ts';
import { dashboardQuerySchema, dashboardSchema } from './schemas.ts';
import { getDashboard } from './service.ts';

export const dashboardRoutes = [
  defineRoute({
    method: 'get',
    path: '/dashboard',
    operationId: 'getDashboard',
    summary: "Count one day's flights, pilgrims and guides",
    role: 'supervisor',
    query: dashboardQuerySchema,
    response: dashboardSchema,
    handler: ({ db, now }, { query }) => getDashboard(db, query.date ?? getOperationalDate(now)),
  }),
];
