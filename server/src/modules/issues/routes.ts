import { defineRoute } from '../../http/defineRoute.ts';
import { idParamsSchema } from '../../http/fieldSchemas.ts';
import { replayPathRecord } from '../../http/idempotency.ts';
import { getPilgrim } from '../pilgrims/queries.ts';
import { pilgrimSchema } from '../pilgrims/schemas.ts';
import { issueInputSchema } from './schemas.ts';
import { reportIssue } from './service.ts';

export const issueRoutes = [
  defineRoute({
    method: 'post',
    path: '/pilgrims/{id}/issues',
    operationId: 'reportIssue',
    summary: "Report an issue, which also adds its note to the pilgrim's notes",
    role: 'supervisor',
    params: idParamsSchema,
    body: issueInputSchema,
    response: pilgrimSchema,
    replay: replayPathRecord(getPilgrim),
    handler: (context, { params, body }) => reportIssue(context, params.id, body),
  }),
];
