import { eq } from 'drizzle-orm';
import { deleteRecord, getOnlyRow, updateRecord } from '../../db/records.ts';
import { notifications, pilgrims } from '../../db/schema/index.ts';
import { ApiError, createFieldError } from '../../http/apiError.ts';
import { buildSearchText } from '../../rules/nameMatching.ts';
import { getOperationalDate } from '../../rules/operationalDay.ts';
import { toComparisonKey } from '../../rules/text.ts';
import type { ServiceContext } from '../../runtime.ts';
import { assertOccupancyValid } from '../rooms/occupancy.ts';
import { findOpenStay } from '../stays/queries.ts';
import { getPilgrim, lockPilgrim } from './queries.ts';
import type { Pilgrim, PilgrimInput } from './schemas.ts';

interface DerivedColumns {
  arrivalDate: string | null;
  groupKey: string | null;
  searchText: string;
}

/** Computes the columns that follow from a pilgrim's other fields; every insert and edit sets them. */
export function buildDerivedColumns(pilgrim: PilgrimInput, now: Date): DerivedColumns {
  const {
    fullName,
    groupName = null,
    passportNo = null,
    nationalId = null,
    cardCode = null,
  } = pilgrim;
  return {
    arrivalDate: pilgrim.flightId ? null : (pilgrim.arrivalDate ?? getOperationalDate(now)),
    groupKey: toComparisonKey(groupName),
    searchText: buildSearchText({ fullName, groupName, passportNo, nationalId, cardCode }),
  };
}

function assertHasIdentifier({ passportNo, nationalId, cardCode }: PilgrimInput): void {
  if (!passportNo && !nationalId && !cardCode) {
    throw createFieldError(
      'passportNo',
      'Expected at least one of passportNo, nationalId, cardCode',
    );
  }
}

export async function createPilgrim(
  { db, now }: ServiceContext,
  input: PilgrimInput,
): Promise<Pilgrim> {
  assertHasIdentifier(input);
  const values = { ...input, ...buildDerivedColumns(input, now), createdAt: now };
  const { id } = getOnlyRow(
    await db.insert(pilgrims).values(values).returning({ id: pilgrims.id }),
  );
  return getPilgrim(db, id);
}

export async function updatePilgrim(
  { db, now }: ServiceContext,
  id: string,
  changes: Partial<PilgrimInput>,
): Promise<void> {
  const updatedPilgrim = { ...(await lockPilgrim(db, id)), ...changes };
  assertHasIdentifier(updatedPilgrim);
  await updateRecord(db, pilgrims, id, { ...changes, ...buildDerivedColumns(updatedPilgrim, now) });
  const openStay = await findOpenStay(db, id);
  if (openStay) await assertOccupancyValid(db, openStay.roomId);
}

export async function deletePilgrim({ db }: ServiceContext, id: string): Promise<void> {
  const pilgrim = await lockPilgrim(db, id);
  if (pilgrim.status === 'housed') {
    throw new ApiError('PILGRIM_HOUSED', `Pilgrim has an open stay: pilgrimId=${id}`);
  }
  // Notifications about a pilgrim hold their name.
  await db.delete(notifications).where(eq(notifications.targetId, id));
  await deleteRecord(db, pilgrims, id);
}
