import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { staffInputSchema, type Staff, type StaffInput } from '../../src/modules/staff/schemas.ts';
import { createStaff } from '../../src/modules/staff/service.ts';
import { createTeam } from '../../src/modules/teams/service.ts';
import type { Role } from '../../src/rules/enums.ts';
import type { ServiceContext } from '../../src/runtime.ts';

const ACCOUNTS_FILE_URL = new URL('../../../dev/accounts.json', import.meta.url);

export function readTestAccounts(): StaffInput[] {
  return z.array(staffInputSchema).parse(JSON.parse(readFileSync(ACCOUNTS_FILE_URL, 'utf8')));
}

/** Builds an account with an unknown password: it fills lists and cannot sign in. */
function buildColleague(name: string, role: Role = 'supervisor'): StaffInput {
  return {
    name,
    role,
    email: `${name.toLowerCase().replaceAll(' ', '.')}@wufud.example`,
    password: randomUUID(),
  };
}

/** Returns the test accounts first, in the order of `dev/accounts.json`. */
export async function seedStaff({ db }: ServiceContext): Promise<Staff[]> {
  const membersByTeamName = {
    'Jeddah airport team': [
      ...readTestAccounts(),
      buildColleague('Maha Alharbi'),
      buildColleague('Imran Qureshi'),
    ],
    'Makkah housing team': [
      buildColleague('Reem Alotaibi', 'lead'),
      buildColleague('Yusuf Bakr'),
      buildColleague('Dimas Prakoso'),
    ],
    'Madinah team': [
      buildColleague('Faisal Aljuhani', 'lead'),
      buildColleague('Salma Idris'),
      buildColleague('Zainab Rafiq'),
    ],
  };
  const seededStaff: Staff[] = [];
  for (const [name, members] of Object.entries(membersByTeamName)) {
    const team = await createTeam(db, { name });
    for (const member of members) {
      seededStaff.push(
        await createStaff(db, { ...member, teamId: team.id, mustChangePassword: false }),
      );
    }
  }
  return seededStaff;
}
