import { updateRecord } from '../../src/db/records.ts';
import { flights } from '../../src/db/schema/index.ts';
import { syncFlights } from '../../src/modules/flights/sync.ts';
import { createNotifications } from '../../src/modules/notifications/createNotifications.ts';
import { markAllRead, markRead, sendNotice } from '../../src/modules/notifications/service.ts';
import type { Staff } from '../../src/modules/staff/schemas.ts';
import type { ServiceContext } from '../../src/runtime.ts';
import { buildActorContext, getTestAccount } from './actors.ts';
import type { SeededFlight } from './flights.ts';

/** Leaves the test supervisor with a flight alert and a notice unread. Call it last. */
export async function seedNotifications(
  context: ServiceContext,
  seededStaff: Staff[],
  seededFlights: SeededFlight[],
): Promise<void> {
  const lead = getTestAccount(seededStaff, 'lead');
  const admin = getTestAccount(seededStaff, 'admin');

  const housings = seededFlights.flatMap(({ scenario }) => scenario.housing ?? []);
  for (const [index, { hotelName, checkedInCount }] of housings.entries()) {
    await createNotifications(buildActorContext(context, admin, housings.length - index), {
      messageKey: 'groupHoused',
      messageParams: { pilgrimCount: checkedInCount, hotelName, staffName: admin.name },
      audience: 'everyone',
    });
  }
  for (const member of seededStaff) await markAllRead(buildActorContext(context, member, 0));

  const notice = await sendNotice(buildActorContext(context, lead, 0.3), {
    title: 'Use gate 4 for buses',
    body: 'Gate 2 is closed for repairs until tomorrow. Take wheelchair users along the covered walkway.',
    audienceTeamId: lead.teamId,
  });
  await markRead(buildActorContext(context, admin, 0), notice.id);

  // The delayed flight was seeded with its estimate; the sync announces it from its schedule.
  for (const { flight } of seededFlights) {
    await updateRecord(context.db, flights, flight.id, {
      announcedArrival: flight.scheduledArrival,
    });
  }
  await syncFlights(context);
}
