import { sql } from 'drizzle-orm';
import { pilgrims } from '../../src/db/schema/index.ts';
import { createGuide } from '../../src/modules/guides/service.ts';
import type { PilgrimRow } from '../../src/modules/pilgrims/queries.ts';
import type { PilgrimInput } from '../../src/modules/pilgrims/schemas.ts';
import { buildDerivedColumns } from '../../src/modules/pilgrims/service.ts';
import type { Staff } from '../../src/modules/staff/schemas.ts';
import { GENDERS, type Gender } from '../../src/rules/enums.ts';
import { DAY_MS, getOperationalDate } from '../../src/rules/operationalDay.ts';
import type { ServiceContext } from '../../src/runtime.ts';
import type { SeededFlight } from './flights.ts';
import namesByNationality from './names.json' with { type: 'json' };
import { createRandomSource, type RandomSource } from './random.ts';

const GROUP_SIZE = 45;
const FAMILY_SIZE = 3;
const FAMILY_COUNT_PER_GROUP = 4;
const RECEIVE_INTERVAL_MS = 4000;
const FIRST_CARD_NUMBER = 1001;

/** The last rows of this flight's manifest are the pilgrims whose cards are in `dev/cards/`. */
const SAMPLE_FLIGHT_CODE = 'XY412';
const SAMPLE_PILGRIMS: Partial<PilgrimInput>[] = [
  {
    fullName: 'Siti Rahmawati',
    gender: 'f',
    passportNo: 'AB1234567',
    cardCode: 'C-0002',
    birthYear: 1951,
    needsWheelchair: true,
  },
  {
    fullName: 'Ahmad Fauzi',
    gender: 'm',
    passportNo: 'AB7654321',
    cardCode: 'C-0001',
    nationalId: '1098765432',
  },
];

function buildName(
  random: RandomSource,
  { scenario }: SeededFlight,
  gender: Gender,
  surname?: string,
): string {
  const names = namesByNationality[scenario.nationality];
  const pickName = (nameList: string): string => random.pickItem(nameList.split(','));
  return [
    ...new Set([
      pickName(names[gender]),
      pickName(names.surnames),
      surname ?? pickName(names.surnames),
    ]),
  ].join(' ');
}

function buildPilgrim(
  random: RandomSource,
  seededFlight: SeededFlight,
  gender: Gender,
  surname?: string,
): PilgrimInput {
  const birthYear = random.pickInteger(1945, 1995);
  return {
    fullName: buildName(random, seededFlight, gender, surname),
    gender,
    nationality: seededFlight.scenario.nationality,
    passportNo: `${random.pickItem(['A', 'C', 'E', 'P'])}${random.pickInteger(10_000_000, 99_999_999)}`,
    flightId: seededFlight.flight.id,
    birthYear,
    needsWheelchair: birthYear < 1947,
  };
}

async function buildGroup(
  { db, now }: ServiceContext,
  random: RandomSource,
  seededFlight: SeededFlight,
  groupNumber: number,
): Promise<PilgrimInput[]> {
  const { groupPrefix, nationality } = seededFlight.scenario;
  const guide = await createGuide(db, {
    name: buildName(random, seededFlight, 'm'),
    onDutyDate: getOperationalDate(now),
    phone: `+966 50 000 ${random.pickInteger(1000, 9999)}`,
  });
  const members: PilgrimInput[] = [];
  for (let familyNumber = 1; familyNumber <= FAMILY_COUNT_PER_GROUP; familyNumber++) {
    const surname = random.pickItem(namesByNationality[nationality].surnames.split(','));
    for (let memberIndex = 0; memberIndex < FAMILY_SIZE; memberIndex++) {
      const gender = GENDERS[memberIndex] ?? random.pickItem(GENDERS);
      members.push({
        ...buildPilgrim(random, seededFlight, gender, surname),
        familyCode: `F${familyNumber}`,
      });
    }
  }
  while (members.length < GROUP_SIZE)
    members.push(buildPilgrim(random, seededFlight, random.pickItem(GENDERS)));
  return members.map((member) => ({
    ...member,
    groupName: `${groupPrefix}${groupNumber}`,
    guideId: guide.id,
  }));
}

/** Fills the flight with whole groups, and the remaining seats with individuals. */
async function buildManifest(
  context: ServiceContext,
  random: RandomSource,
  seededFlight: SeededFlight,
): Promise<PilgrimInput[]> {
  const { pilgrimCount, flightCode } = seededFlight.scenario;
  const manifest: PilgrimInput[] = [];
  for (let groupNumber = 1; groupNumber * GROUP_SIZE <= pilgrimCount; groupNumber++) {
    manifest.push(...(await buildGroup(context, random, seededFlight, groupNumber)));
  }
  while (manifest.length < pilgrimCount)
    manifest.push(buildPilgrim(random, seededFlight, random.pickItem(GENDERS)));
  if (flightCode !== SAMPLE_FLIGHT_CODE) return manifest;
  return manifest.map((pilgrim, rowIndex) => ({
    ...pilgrim,
    ...SAMPLE_PILGRIMS[pilgrimCount - 1 - rowIndex],
  }));
}

export async function seedPilgrims(
  context: ServiceContext,
  seededFlights: SeededFlight[],
  seededStaff: Staff[],
): Promise<PilgrimRow[]> {
  const { db, now } = context;
  const random = createRandomSource(1448);
  const createdAt = new Date(now.getTime() - 2 * DAY_MS);
  const seededPilgrims: PilgrimRow[] = [];
  for (const seededFlight of seededFlights) {
    const { flight, scenario } = seededFlight;
    const manifest = await buildManifest(context, random, seededFlight);
    const rows = manifest.map((pilgrim, rowIndex) => {
      const input = {
        cardCode: `C-${FIRST_CARD_NUMBER + seededPilgrims.length + rowIndex}`,
        ...pilgrim,
      };
      const row = { ...input, ...buildDerivedColumns(input, now), createdAt };
      if (rowIndex >= (scenario.receivedCount ?? 0)) return row;
      const receivedAt = new Date(
        Math.min(flight.arrivalAt.getTime() + rowIndex * RECEIVE_INTERVAL_MS, now.getTime()),
      );
      return {
        ...row,
        status: 'received' as const,
        receivedAt,
        receivedBy: random.pickItem(seededStaff).id,
      };
    });
    seededPilgrims.push(...(await db.insert(pilgrims).values(rows).returning()));
  }
  await db.execute(sql`
    insert into pilgrim_events (pilgrim_id, kind, at, by_staff)
    select id, 'received', received_at, received_by from pilgrims where status = 'received'`);
  return seededPilgrims;
}
