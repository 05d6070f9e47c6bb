import { defineRoute } from '../../http/defineRoute.ts';
import { createPageSchema, idParamsSchema, idSchema } from '../../http/fieldSchemas.ts';
import { getMeeting, listMeetings } from './queries.ts';
import {
  meetingDetailSchema,
  meetingInputSchema,
  meetingPatchSchema,
  meetingQuerySchema,
  meetingSchema,
} from './schemas.ts';
import { createMeeting, deleteMeeting, updateMeeting } from './service.ts';

const recordRoute = { path: '/meetings/{id}', params: idParamsSchema };

export const meetingRoutes = [
  defineRoute({
    method: 'get',
    path: '/meetings',
    operationId: 'listMeetings',
    summary: 'List meetings by start, past ones latest first; supervisors see only their own',
    role: 'supervisor',
    query: meetingQuerySchema,
    response: createPageSchema(meetingSchema, 'MeetingPage'),
    handler: (context, { query }) => listMeetings(context, query),
  }),
  defineRoute({
    ...recordRoute,
    method: 'get',
    operationId: 'getMeeting',
    summary: 'Get a meeting with its participants, as a participant or a lead',
    role: 'supervisor',
    response: meetingDetailSchema,
    handler: (context, { params }) => getMeeting(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/meetings',
    operationId: 'createMeeting',
    summary: 'Schedule a meeting',
    role: 'lead',
    body: meetingInputSchema,
    response: meetingDetailSchema,
    status: 201,
    replay: {
      saveResult: (meeting) => meeting.id,
      loadResponse: (context, _input, savedId) => getMeeting(context, idSchema.parse(savedId)),
    },
    handler: (context, { body }) => createMeeting(context, body),
  }),
  defineRoute({
    ...recordRoute,
    method: 'patch',
    operationId: 'updateMeeting',
    summary: 'Edit a meeting as a lead, or change only its status as a participant',
    role: 'supervisor',
    body: meetingPatchSchema,
    response: meetingDetailSchema,
    handler: (context, { params, body }) => updateMeeting(context, params.id, body),
  }),
  defineRoute({
    ...recordRoute,
    method: 'delete',
    operationId: 'deleteMeeting',
    summary: 'Delete a meeting',
    role: 'lead',
    handler: (context, { params }) => deleteMeeting(context, params.id),
  }),
];
