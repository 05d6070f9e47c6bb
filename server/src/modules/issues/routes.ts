import { defineRoute } from '../../http/defineRoute.ts';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '../../http/fieldSchemas.ts';
import { replayPathRecord } from '../../http/idempotency.ts';
import { getPilgrim } from '../pilgrims/queries.ts';
import { pilgrimSchema } from '../pilgrims/schemas.ts';
import { getIssue, listOpenIssues } from './queries.ts';
import { issueInputSchema, issueSchema } from './schemas.ts';
import { reportIssue, resolveIssue } from './service.ts';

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
  defineRoute({
    method: 'get',
    path: '/issues',
    operationId: 'listIssues',
    summary: 'List open issues, newest first',
    role: 'supervisor',
    query: pageQuerySchema,
    response: createPageSchema(issueSchema, 'IssuePage'),
    handler: ({ db }, { query }) => listOpenIssues(db, query),
  }),
  defineRoute({
    method: 'post',
    path: '/issues/{id}/resolve',
    operationId: 'resolveIssue',
    summary: 'Mark an open issue as resolved',
    role: 'supervisor',
    params: idParamsSchema,
    response: issueSchema,
    replay: replayPathRecord(getIssue),
    handler: (context, { params }) => resolveIssue(context, params.id),
  }),
];
