import { acquireTransactionLock } from '../../db/locks.ts';
import type { ActorContext } from '../../http/defineRoute.ts';
import { hasFreeBed } from '../hotels/service.ts';
import { createNotifications } from '../notifications/createNotifications.ts';
import type { Stay } from './schemas.ts';

/** Returns the distinct hotels of `stays` in id order, which is also their lock order. */
function listStayHotels(stays: Stay[]): { id: string; name: string }[] {
  const namesById = new Map(stays.map((stay) => [stay.hotelId, stay.hotelName]));
  return Array.from(namesById, ([id, name]) => ({ id, name })).sort((first, second) =>
    first.id < second.id ? -1 : 1,
  );
}

function countHotelStays(stays: Stay[], hotelId: string): number {
  return stays.filter((stay) => stay.hotelId === hotelId).length;
}

/** Tells everyone of each hotel whose last bed was taken when `newStays` replaced `oldStays`. */
export async function notifyFilledHotels(
  context: ActorContext,
  oldStays: Stay[],
  newStays: Stay[],
): Promise<void> {
  for (const hotel of listStayHotels(newStays)) {
    if (countHotelStays(newStays, hotel.id) <= countHotelStays(oldStays, hotel.id)) continue;
    // Without the lock, two transactions that take the last two beds each see the other's as free.
    await acquireTransactionLock(context.db, `hotelOccupancy.${hotel.id}`);
    if (await hasFreeBed(context.db, hotel.id)) continue;
    await createNotifications(context, {
      messageKey: 'hotelFull',
      messageParams: { hotelName: hotel.name },
      audience: 'everyone',
    });
  }
}

export async function notifyPilgrimMoved(context: ActorContext, newStay: Stay): Promise<void> {
  const { teamId } = context.actor;
  if (!teamId) return;
  const { pilgrimId, fullName, hotelName, roomNumber } = newStay;
  await createNotifications(context, {
    messageKey: 'pilgrimMoved',
    messageParams: { pilgrimName: fullName, hotelName, roomNumber },
    audience: { teamId },
    target: { type: 'pilgrim', id: pilgrimId },
  });
}

export async function notifyGroupHoused(context: ActorContext, newStays: Stay[]): Promise<void> {
  const { teamId, name: staffName } = context.actor;
  if (!teamId) return;
  for (const hotel of listStayHotels(newStays)) {
    const pilgrimCount = countHotelStays(newStays, hotel.id);
    await createNotifications(context, {
      messageKey: 'groupHoused',
      messageParams: { pilgrimCount, hotelName: hotel.name, staffName },
      audience: { teamId },
    });
  }
}
