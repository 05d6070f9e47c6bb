import { isNull } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { updateRecord } from '../../db/records.ts';
import { issues, pilgrims } from '../../db/schema/index.ts';
import type { ActorContext } from '../../http/defineRoute.ts';
import { recordPilgrimEvents, resolveActionTime } from '../pilgrims/history.ts';
import { getPilgrim, lockPilgrim } from '../pilgrims/queries.ts';
import type { Pilgrim } from '../pilgrims/schemas.ts';
import type { IssueInput } from './schemas.ts';

export async function reportIssue(
  context: ActorContext,
  pilgrimId: string,
  input: IssueInput,
): Promise<Pilgrim> {
  const { db, actor, now } = context;
  const { note, category = 'other' } = input;
  const reportedAt = resolveActionTime(input.reportedAt, now);
  const { notes } = await lockPilgrim(db, pilgrimId);
  await updateRecord(db, pilgrims, pilgrimId, { notes: notes ? `${notes}\n${note}` : note });
  await db.insert(issues).values({ pilgrimId, category, note, reportedAt, reportedBy: actor.id });
  await recordPilgrimEvents(context, [
    { pilgrimId, kind: 'issueReported', at: reportedAt, issueCategory: category, note },
  ]);
  return getPilgrim(db, pilgrimId);
}

export async function countOpenIssues(db: Database): Promise<number> {
  return db.$count(issues, isNull(issues.resolvedAt));
}
