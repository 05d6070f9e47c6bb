import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { definePublicRoute } from '../../http/defineRoute.ts';

export const healthRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Check that the database answers',
    response: z.object({ status: z.literal('ok') }).meta({ id: 'Health' }),
    handler: async ({ db }) => {
      await db.execute(sql`select 1`);
      return { status: 'ok' as const };
    },
  }),
];
