import { sql } from 'drizzle-orm';
import type { Database } from '../../src/db/database.ts';
import { rooms, stays } from '../../src/db/schema/index.ts';
import type { HotelInput } from '../../src/modules/hotels/schemas.ts';
import { createHotel } from '../../src/modules/hotels/service.ts';
import type { PilgrimRow } from '../../src/modules/pilgrims/queries.ts';
import type { RoomRow } from '../../src/modules/rooms/occupancy.ts';
import type { RoomInput } from '../../src/modules/rooms/schemas.ts';
import { HOUR_MS } from '../../src/rules/operationalDay.ts';
import { findRoomRefusal, isSameFamily } from '../../src/rules/roomEligibility.ts';
import type { ServiceContext } from '../../src/runtime.ts';
import type { SeededFlight } from './flights.ts';

const HOTELS: (HotelInput & { floorCount: number })[] = [
  { city: 'Makkah', name: 'Dar Al Safwa', floorCount: 10 },
  { city: 'Makkah', name: 'Ajyad Towers', floorCount: 14 },
  { city: 'Makkah', name: 'Aziziyah Residence', floorCount: 12 },
  { city: 'Madinah', name: 'Taibah Gardens', floorCount: 8 },
  { city: 'Madinah', name: 'Quba Palms', floorCount: 12 },
  { city: 'Jeddah', name: 'Red Sea Transit Hotel', floorCount: 6 },
];

const FLOOR_LAYOUT: (Pick<RoomInput, 'gender' | 'capacity' | 'isAccessible'> & {
  roomCount: number;
})[] = [
  { roomCount: 5, gender: 'family', capacity: 3 },
  { roomCount: 1, gender: 'family', capacity: 4, isAccessible: true },
  { roomCount: 6, gender: 'm', capacity: 4 },
  { roomCount: 1, gender: 'm', capacity: 2, isAccessible: true },
  { roomCount: 6, gender: 'f', capacity: 4 },
  { roomCount: 1, gender: 'f', capacity: 2, isAccessible: true },
];

type SeededRoom = RoomRow & { occupants: PilgrimRow[] };

async function seedRooms(db: Database, hotelId: string, floorCount: number): Promise<SeededRoom[]> {
  const floorRooms = FLOOR_LAYOUT.flatMap(({ roomCount, ...room }) =>
    Array.from({ length: roomCount }, () => room),
  );
  const values = Array.from({ length: floorCount }, (_, floorIndex) =>
    floorRooms.map((room, roomIndex) => ({
      ...room,
      hotelId,
      number: String((floorIndex + 1) * 100 + roomIndex + 1),
    })),
  ).flat();
  const roomRows = await db.insert(rooms).values(values).returning();
  return roomRows.map((room) => ({ ...room, occupants: [] }));
}

function assignFirstEligibleRoom(hotelRooms: SeededRoom[], pilgrim: PilgrimRow): SeededRoom {
  const room = hotelRooms.find(
    ({ occupants, ...candidate }) =>
      findRoomRefusal(candidate, occupants, pilgrim) === null &&
      (candidate.gender !== 'family' ||
        [pilgrim, ...occupants].every((other) => isSameFamily(other, pilgrim))),
  );
  if (!room) throw new Error(`Seeded hotel has no eligible room: pilgrimId=${pilgrim.id}`);
  room.occupants.push(pilgrim);
  return room;
}

function buildStay(
  pilgrim: PilgrimRow,
  roomId: string,
  isCheckedOut: boolean,
  now: Date,
): typeof stays.$inferInsert {
  const { id: pilgrimId, receivedAt, receivedBy } = pilgrim;
  if (!receivedAt || !receivedBy)
    throw new Error(`Seeded pilgrim is not received: pilgrimId=${pilgrimId}`);
  const addHours = (hourCount: number): Date =>
    new Date(Math.min(receivedAt.getTime() + hourCount * HOUR_MS, now.getTime()));
  return {
    pilgrimId,
    roomId,
    byStaff: receivedBy,
    checkInAt: addHours(2),
    checkOutAt: isCheckedOut ? addHours(7) : null,
  };
}

export async function seedHousing(
  { db, now }: ServiceContext,
  seededFlights: SeededFlight[],
  seededPilgrims: PilgrimRow[],
): Promise<void> {
  for (const { floorCount, ...hotelInput } of HOTELS) {
    const hotel = await createHotel(db, hotelInput);
    const hotelRooms = await seedRooms(db, hotel.id, floorCount);
    for (const {
      flight,
      scenario: { housing },
    } of seededFlights) {
      if (housing?.hotelName !== hotel.name) continue;
      const guests = seededPilgrims
        .filter((pilgrim) => pilgrim.flightId === flight.id)
        .slice(0, housing.checkedInCount);
      const stayRows = guests.map((guest, guestIndex) =>
        buildStay(
          guest,
          assignFirstEligibleRoom(hotelRooms, guest).id,
          guestIndex < housing.checkedOutCount,
          now,
        ),
      );
      await db.insert(stays).values(stayRows);
    }
  }
  await db.execute(sql`
    update pilgrims set status = 'housed' where id in (select pilgrim_id from stays where check_out_at is null);
    update pilgrims set status = 'checkedOut' where id in (select pilgrim_id from stays where check_out_at is not null);
    insert into pilgrim_events (pilgrim_id, kind, at, by_staff, room_id)
      select pilgrim_id, 'checkedIn', check_in_at, by_staff, room_id from stays;
    insert into pilgrim_events (pilgrim_id, kind, at, by_staff, room_id)
      select pilgrim_id, 'checkedOut', check_out_at, by_staff, room_id from stays where check_out_at is not null`);
}
