import { z } from 'zod';
import { dateSchema, idSchema } from '../../http/fieldSchemas.ts';
import { dayInfoSchema } from '../dashboard/schemas.ts';
import { flightSchema } from '../flights/schemas.ts';
import { pilgrimSchema } from '../pilgrims/schemas.ts';
import { staffSchema } from '../staff/schemas.ts';

const partitionIdSchema = z
  .string()
  .describe("A flight's id, or a date for that day's pilgrims with no flight");

const partitionSchema = z
  .object({
    id: partitionIdSchema,
    rowCount: z.int(),
    isStale: z
      .boolean()
      .describe('Its changes are not in this delta: download the whole partition'),
  })
  .meta({ id: 'CachePartition' });

const staffReceivesSchema = z
  .object({
    receivedBy: idSchema,
    receivedByName: z.string(),
    pilgrimIds: z.array(idSchema),
    times: z
      .array(z.iso.datetime({ offset: true }))
      .describe("Each pilgrim's receivedAt, in the same order"),
  })
  .meta({ id: 'StaffReceives' });

export const cacheDeltaSchema = z
  .object({
    cursor: z.string().describe('Send with the next request, after applying this delta'),
    isReset: z
      .boolean()
      .describe('The cursor was missing or from another sync epoch: every partition is stale'),
    serverTime: z.date(),
    staff: staffSchema,
    day: dayInfoSchema,
    flights: z.array(flightSchema),
    partitions: z.array(partitionSchema),
    pilgrims: z
      .array(pilgrimSchema)
      .describe('Pilgrims of these partitions changed since the cursor'),
    receives: z
      .array(staffReceivesSchema)
      .describe('Pilgrims who changed only from expected to received, by receiver'),
  })
  .meta({ id: 'CacheDelta' });
export type CacheDelta = z.output<typeof cacheDeltaSchema>;

export const cacheDeltaQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^[\da-f-]{36}:\d{1,18}$/)
    .optional(),
});

export const partitionParamsSchema = z.object({
  id: z.union([idSchema, dateSchema]).meta({ type: 'string' }),
});
