import { z } from 'zod';
import { defineRoute, type Replay } from '../../http/defineRoute.ts';
import { createPageSchema, idSchema, searchQuerySchema } from '../../http/fieldSchemas.ts';
import { pilgrimListSchema, pilgrimSchema } from '../pilgrims/schemas.ts';
import { checkOutStays, listPilgrimsByIds, reactivatePilgrims } from './checkOut.ts';
import { listGroupArrivals, listGroupMembers } from './groups.ts';
import { groupArrivalSchema, groupMemberQuerySchema } from './groupSchemas.ts';
import { planStays } from './plan.ts';
import { getStays } from './queries.ts';
import {
  batchInputSchema,
  checkOutInputSchema,
  planInputSchema,
  reactivationInputSchema,
  roomPlanSchema,
  stayListSchema,
  swapInputSchema,
  type StayList,
} from './schemas.ts';
import { saveStayBatch, swapStays } from './service.ts';

const stayListReplay: Replay<unknown, StayList> = {
  saveResult: ({ items }) => items.map((stay) => stay.id),
  loadResponse: async ({ db }, _input, savedIds) => ({
    items: await getStays(db, z.array(idSchema).parse(savedIds)),
  }),
};

export const groupRoutes = [
  defineRoute({
    method: 'get',
    path: '/groups/arrivals',
    operationId: 'listGroupArrivals',
    summary:
      'List arrivals, latest first, each with its groups in which somebody has been received',
    role: 'supervisor',
    query: searchQuerySchema,
    response: createPageSchema(groupArrivalSchema, 'GroupArrivalPage'),
    handler: (context, { query }) => listGroupArrivals(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/groups/members',
    operationId: 'listGroupMembers',
    summary: "List a group's pilgrims on one flight, or on one arrival date without a flight",
    role: 'supervisor',
    query: groupMemberQuerySchema,
    response: createPageSchema(pilgrimSchema, 'GroupMemberPage'),
    handler: ({ db }, { query }) => listGroupMembers(db, query),
  }),
  defineRoute({
    method: 'post',
    path: '/stays/plan',
    operationId: 'planStays',
    summary: 'Propose a room in one hotel for each pilgrim; saves nothing',
    role: 'supervisor',
    transactionMode: 'snapshot',
    body: planInputSchema,
    response: roomPlanSchema,
    handler: ({ db }, { body }) => planStays(db, body),
  }),
  defineRoute({
    method: 'post',
    path: '/stays/batch',
    operationId: 'saveStayBatch',
    summary: 'Check in or move every listed pilgrim, or none; returns the new stays',
    role: 'supervisor',
    body: batchInputSchema,
    response: stayListSchema,
    replay: stayListReplay,
    handler: async (context, { body }) => ({
      items: await saveStayBatch(context, body.assignments),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/stays/swap',
    operationId: 'swapStays',
    summary: 'Exchange the rooms of two pilgrims; returns the new stays',
    role: 'supervisor',
    body: swapInputSchema,
    response: stayListSchema,
    replay: stayListReplay,
    handler: async (context, { body }) => ({ items: await swapStays(context, body.stayIds) }),
  }),
  defineRoute({
    method: 'post',
    path: '/stays/checkout',
    operationId: 'checkOutStays',
    summary: 'Check out every listed stay, or none',
    role: 'supervisor',
    body: checkOutInputSchema,
    response: stayListSchema,
    replay: stayListReplay,
    handler: async (context, { body }) => ({ items: await checkOutStays(context, body.stayIds) }),
  }),
  defineRoute({
    method: 'post',
    path: '/pilgrims/reactivate',
    operationId: 'reactivatePilgrims',
    summary: 'Return every listed pilgrim from checkedOut to received, or none',
    role: 'supervisor',
    body: reactivationInputSchema,
    response: pilgrimListSchema,
    replay: {
      loadResponse: async ({ db }, { body }) => ({
        items: await listPilgrimsByIds(db, body.pilgrimIds),
      }),
    },
    handler: async (context, { body }) => ({
      items: await reactivatePilgrims(context, body.pilgrimIds),
    }),
  }),
];
