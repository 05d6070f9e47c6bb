import { and, inArray, isNull } from 'drizzle-orm';
import { matchAny } from '../../../db/conditions.ts';
import type { Database } from '../../../db/database.ts';
import { rooms, stays } from '../../../db/schema/index.ts';
import { findOccupancyViolation } from '../../../rules/roomEligibility.ts';
import { attachOccupants } from '../../rooms/occupancy.ts';
import type { Room } from '../../rooms/schemas.ts';
import type { PlannedRow } from '../importResult.ts';
import type { ImportField } from '../schemas.ts';
import type { ImportedValues } from './storedPilgrims.ts';

type EditsByPilgrimId = Map<string, PlannedRow<ImportedValues>>;

function changesField({ changes }: PlannedRow, field: ImportField): boolean {
  return changes.some((change) => change.field === field);
}

/** Judges a room's edits together, so that renaming the group of all its occupants passes. */
function rejectRoomConflicts(room: Room, editsByPilgrimId: EditsByPilgrimId): void {
  const edits = room.occupants.flatMap(({ pilgrimId }) => editsByPilgrimId.get(pilgrimId) ?? []);
  for (const { row, values } of edits) {
    if (findOccupancyViolation(room, [values])) row.addError('gender', 'OCCUPANCY_CONFLICT');
  }
  const editedOccupants = room.occupants.map((occupant) => {
    const edit = editsByPilgrimId.get(occupant.pilgrimId);
    return edit?.row.isValid ? edit.values : occupant;
  });
  if (!findOccupancyViolation(room, editedOccupants)) return;
  for (const edit of edits) {
    if (changesField(edit, 'groupName')) edit.row.addError('groupName', 'OCCUPANCY_CONFLICT');
  }
}

/** Adds an error to each row whose change would break a rule of the pilgrim's room. */
export async function rejectOccupancyConflicts(
  db: Database,
  plannedRows: PlannedRow<ImportedValues>[],
  locksRows: boolean,
): Promise<void> {
  const editsByPilgrimId: EditsByPilgrimId = new Map();
  for (const plannedRow of plannedRows) {
    if (
      plannedRow.storedId &&
      (changesField(plannedRow, 'gender') || changesField(plannedRow, 'groupName'))
    )
      editsByPilgrimId.set(plannedRow.storedId, plannedRow);
  }
  if (editsByPilgrimId.size === 0) return;

  const occupiedRoomIds = db
    .select({ id: stays.roomId })
    .from(stays)
    .where(and(matchAny(stays.pilgrimId, [...editsByPilgrimId.keys()]), isNull(stays.checkOutAt)));
  const query = db.select().from(rooms).where(inArray(rooms.id, occupiedRoomIds)).orderBy(rooms.id);
  const roomRows = await (locksRows ? query.for('no key update') : query);
  for (const room of await attachOccupants(db, roomRows))
    rejectRoomConflicts(room, editsByPilgrimId);
}
