import { and, eq } from 'drizzle-orm';
import { filterContains } from '../../db/conditions.ts';
import type { Database } from '../../db/database.ts';
import { selectPage, type Page } from '../../db/pagination.ts';
import { getOnlyRow, requireRecord } from '../../db/records.ts';
import { staff, teams } from '../../db/schema/index.ts';
import { createNameOrder } from '../../db/sortOrders.ts';
import type { SearchQuery } from '../../http/fieldSchemas.ts';
import type { Team, TeamInput } from './schemas.ts';

function selectTeams(db: Database) {
  const memberCount = db.$count(staff, and(eq(staff.teamId, teams.id), eq(staff.active, true)));
  return db.select({ id: teams.id, name: teams.name, memberCount }).from(teams);
}

export async function getTeam(db: Database, id: string): Promise<Team> {
  return requireRecord(await selectTeams(db).where(eq(teams.id, id)), teams, id);
}

export function listTeams(db: Database, query: SearchQuery): Promise<Page<Team>> {
  return selectPage(
    selectTeams(db),
    filterContains([teams.name], query.search),
    createNameOrder(teams),
    query,
  );
}

export async function createTeam(db: Database, input: TeamInput): Promise<Team> {
  const { id } = getOnlyRow(await db.insert(teams).values(input).returning());
  return getTeam(db, id);
}
