import { z } from 'zod';
import { dateSchema, idSchema, nameSchema, pageQuerySchema } from '../../http/fieldSchemas.ts';

/** A group is a name on one flight or, for pilgrims with no flight, on one arrival date. */
export const groupFilterSchema = z.object({
  groupName: nameSchema.optional(),
  flightId: idSchema.optional(),
  arrivalDate: dateSchema.optional(),
});
export type GroupFilter = z.output<typeof groupFilterSchema>;

export const groupMemberQuerySchema = pageQuerySchema
  .extend({ ...groupFilterSchema.shape, groupName: nameSchema })
  .refine(({ flightId, arrivalDate }) => !flightId !== !arrivalDate, {
    path: ['flightId'],
    message: 'Expected exactly one of flightId and arrivalDate',
  });
export type GroupMemberQuery = z.output<typeof groupMemberQuerySchema>;

const groupSummarySchema = z
  .object({
    groupName: z.string(),
    pilgrimCount: z.int(),
    awaitingRoomCount: z.int(),
    housedCount: z.int(),
  })
  .meta({ id: 'GroupSummary' });

export const groupArrivalSchema = z
  .object({
    id: z.string().describe('flightId, or arrivalDate without a flight'),
    flightId: idSchema.nullable(),
    flightCode: z.string().nullable(),
    arrivalDate: dateSchema.nullable(),
    arrivalAt: z.date(),
    groups: z.array(groupSummarySchema),
  })
  .meta({ id: 'GroupArrival' });
export type GroupArrival = z.output<typeof groupArrivalSchema>;
