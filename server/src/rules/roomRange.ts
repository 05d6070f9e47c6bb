/** All bounds are inclusive. `firstRoom` and `lastRoom` count within one floor. */
export interface RoomRange {
  firstFloor: number;
  lastFloor: number;
  firstRoom: number;
  lastRoom: number;
}

function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

export function countRoomsInRange({
  firstFloor,
  lastFloor,
  firstRoom,
  lastRoom,
}: RoomRange): number {
  return Math.max(0, lastFloor - firstFloor + 1) * Math.max(0, lastRoom - firstRoom + 1);
}

/** Room 1 of floor 12 is `1201`, or `12001` if `lastRoom` has three digits. */
export function listRoomNumbers(range: RoomRange): string[] {
  const digitCount = Math.max(2, String(range.lastRoom).length);
  return listIntegers(range.firstFloor, range.lastFloor).flatMap((floor) =>
    listIntegers(range.firstRoom, range.lastRoom).map(
      (room) => `${floor}${String(room).padStart(digitCount, '0')}`,
    ),
  );
}
