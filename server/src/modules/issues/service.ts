import { and, eq, isNull, ne } from 'drizzle-orm';
import { updateRecord } from '../../db/records.ts';
import { issues, pilgrims, staff } from '../../db/schema/index.ts';
import { ApiError } from '../../http/apiError.ts';
import type { ActorContext } from '../../http/defineRoute.ts';
import type { IssueCategory } from '../../rules/enums.ts';
import { createNotifications } from '../notifications/createNotifications.ts';
import { recordPilgrimEvents, resolveActionTime } from '../pilgrims/history.ts';
import { getPilgrim, lockPilgrim, type PilgrimRow } from '../pilgrims/queries.ts';
import type { Pilgrim } from '../pilgrims/schemas.ts';
import { getIssue } from './queries.ts';
import type { Issue, IssueInput } from './schemas.ts';

async function alertLeads(
  context: ActorContext,
  pilgrim: PilgrimRow,
  issueCategory: IssueCategory,
): Promise<void> {
  const leads = await context.db
    .select({ id: staff.id })
    .from(staff)
    .where(and(ne(staff.role, 'supervisor'), eq(staff.active, true)));
  await createNotifications(context, {
    messageKey: 'issueReported',
    messageParams: { pilgrimName: pilgrim.fullName, issueCategory, staffName: context.actor.name },
    audience: { staffIds: leads.map((lead) => lead.id) },
    target: { type: 'pilgrim', id: pilgrim.id },
  });
}

export async function reportIssue(
  context: ActorContext,
  pilgrimId: string,
  input: IssueInput,
): Promise<Pilgrim> {
  const { db, actor, now } = context;
  const { note, category = 'other' } = input;
  const reportedAt = resolveActionTime(input.reportedAt, now);
  const pilgrim = await lockPilgrim(db, pilgrimId);
  await updateRecord(db, pilgrims, pilgrimId, { notes: `${pilgrim.notes}\n${note}`.trim() });
  await db.insert(issues).values({ pilgrimId, category, note, reportedAt, reportedBy: actor.id });
  await recordPilgrimEvents(context, [
    { pilgrimId, kind: 'issueReported', at: reportedAt, issueCategory: category, note },
  ]);
  await alertLeads(context, pilgrim, category);
  return getPilgrim(db, pilgrimId);
}

export async function resolveIssue(context: ActorContext, issueId: string): Promise<Issue> {
  const { db, actor, now } = context;
  const { rowCount } = await db
    .update(issues)
    .set({ resolvedAt: now, resolvedBy: actor.id })
    .where(and(eq(issues.id, issueId), isNull(issues.resolvedAt)));
  const issue = await getIssue(db, issueId);
  if (rowCount === 0)
    throw new ApiError('ISSUE_ALREADY_RESOLVED', `Issue is already resolved: issueId=${issueId}`);
  await recordPilgrimEvents(context, [
    { pilgrimId: issue.pilgrimId, kind: 'issueResolved', issueCategory: issue.category },
  ]);
  return issue;
}
