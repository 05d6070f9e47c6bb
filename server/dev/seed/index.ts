import { sql } from 'drizzle-orm';
import { staff } from '../../src/db/schema/index.ts';
import { getOperationalDate } from '../../src/rules/operationalDay.ts';
import type { ServiceContext } from '../../src/runtime.ts';
import { truncateAllTables } from '../databaseAdmin.ts';
import { seedFlights } from './flights.ts';
import { seedHousing } from './housing.ts';
import { seedIssues } from './issues.ts';
import { seedMeetings } from './meetings.ts';
import { seedNotifications } from './notifications.ts';
import { seedPilgrims } from './pilgrims.ts';
import { seedStaff } from './staff.ts';
import { seedTasks } from './tasks.ts';

/** Fills empty tables with a working day that is in progress at `context.now`. */
export async function seedWorkingDay(context: ServiceContext): Promise<void> {
  const seededStaff = await seedStaff(context);
  const seededFlights = await seedFlights(context);
  const seededPilgrims = await seedPilgrims(context, seededFlights, seededStaff);
  await seedHousing(context, seededFlights, seededPilgrims);
  await seedIssues(context, seededStaff, seededPilgrims);
  await seedTasks(context, seededStaff);
  await seedMeetings(context, seededStaff);
  await seedNotifications(context, seededStaff, seededFlights);
}

/** Keeps data that was seeded today, replaces an earlier day's, and refuses any other data. */
export async function seedIfOutdated(context: ServiceContext): Promise<void> {
  const { db, now } = context;
  const today = getOperationalDate(now);
  await db.execute(sql`create table if not exists dev_seed (seeded_date text not null)`);
  const { rows } = await db.execute<{ seeded_date: string }>(sql`select seeded_date from dev_seed`);
  if (rows.some((row) => row.seeded_date === today)) return;
  if (rows.length === 0 && (await db.$count(staff)) > 0) {
    throw new Error('DATABASE_URL names a database with staff that the dev server did not seed.');
  }
  await truncateAllTables(db);
  await seedWorkingDay(context);
  await db.execute(sql`insert into dev_seed values (${today})`);
}
