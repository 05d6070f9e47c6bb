import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/database.ts';
import { selectPage, type Page, type PageQuery, type SortOrder } from '../../db/pagination.ts';
import { hotels, pilgrimEvents, rooms, staff } from '../../db/schema/index.ts';
import type { ActorContext } from '../../http/defineRoute.ts';
import { idSchema } from '../../http/fieldSchemas.ts';
import { PILGRIM_EVENT_KINDS } from '../../rules/enums.ts';
import { issueCategorySchema } from '../issues/schemas.ts';
import { getPilgrim } from './queries.ts';

export const pilgrimEventSchema = z
  .object({
    id: z.int(),
    kind: z.enum(PILGRIM_EVENT_KINDS).meta({ id: 'PilgrimEventKind' }),
    at: z.date(),
    byStaff: idSchema,
    byStaffName: z.string(),
    roomNumber: z.string().nullable(),
    hotelName: z.string().nullable(),
    issueCategory: z.union([issueCategorySchema, z.null()]),
    note: z.string().nullable(),
  })
  .meta({ id: 'PilgrimEvent' });
type PilgrimEvent = z.output<typeof pilgrimEventSchema>;

type PilgrimEventInput = Omit<typeof pilgrimEvents.$inferInsert, 'at' | 'byStaff'> & { at?: Date };

const newestFirst: SortOrder<PilgrimEvent> = {
  keys: [{ expression: pilgrimEvents.id, schema: z.int(), getValue: (event) => event.id }],
  isDescending: true,
};

/** Appends `events` to their pilgrims' histories as the actor's; `at` defaults to now. */
export async function recordPilgrimEvents(
  { db, actor, now }: ActorContext,
  events: PilgrimEventInput[],
): Promise<void> {
  await db
    .insert(pilgrimEvents)
    .values(events.map((event) => ({ at: now, byStaff: actor.id, ...event })));
}

/** Returns when a queued action happened: the phone's time, unless that is missing or in the future. */
export function resolveActionTime(reportedTime: Date | null | undefined, now: Date): Date {
  return reportedTime && reportedTime < now ? reportedTime : now;
}

export async function listPilgrimEvents(
  db: Database,
  pilgrimId: string,
  query: PageQuery,
): Promise<Page<PilgrimEvent>> {
  const pilgrim = await getPilgrim(db, pilgrimId);
  const select = db
    .select({
      id: pilgrimEvents.id,
      kind: pilgrimEvents.kind,
      at: pilgrimEvents.at,
      byStaff: pilgrimEvents.byStaff,
      byStaffName: staff.name,
      roomNumber: rooms.number,
      hotelName: hotels.name,
      issueCategory: pilgrimEvents.issueCategory,
      note: pilgrimEvents.note,
    })
    .from(pilgrimEvents)
    .innerJoin(staff, eq(staff.id, pilgrimEvents.byStaff))
    .leftJoin(rooms, eq(rooms.id, pilgrimEvents.roomId))
    .leftJoin(hotels, eq(hotels.id, rooms.hotelId));
  return selectPage(select, eq(pilgrimEvents.pilgrimId, pilgrim.id), newestFirst, query);
}
