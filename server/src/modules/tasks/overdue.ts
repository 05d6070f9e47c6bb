import { and, lt, sql } from 'drizzle-orm';
import { matchAny } from '../../db/conditions.ts';
import { definePreparedQuery } from '../../db/database.ts';
import { taskEvents, tasks } from '../../db/schema/index.ts';
import { MAX_BATCH_SIZE } from '../../rules/limits.ts';
import type { ServiceContext } from '../../runtime.ts';
import { createNotifications } from '../notifications/createNotifications.ts';

// A concurrent caller waits for the row locks, and then finds that the rows no longer match.
const prepareOverdueQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(tasks)
    .where(
      and(
        sql`${tasks.status} <> 'done' and not ${tasks.isDelayRecorded}`,
        lt(tasks.dueAt, sql.placeholder('now')),
        sql`${tasks.id} = coalesce(${sql.placeholder('taskId')}, ${tasks.id})`,
      ),
    )
    .orderBy(tasks.id)
    .for('no key update')
    .prepare('lock_overdue_tasks'),
);

async function delayTasks(
  { db, now, publishEvent }: ServiceContext,
  overdueTasks: (typeof tasks.$inferSelect)[],
): Promise<void> {
  const taskIds = overdueTasks.map((task) => task.id);
  await db
    .update(tasks)
    .set({ status: 'delayed', isDelayRecorded: true, updatedAt: now })
    .where(matchAny(tasks.id, taskIds));
  await db.insert(taskEvents).values(
    overdueTasks.map((task) => ({
      taskId: task.id,
      fromStatus: task.status,
      toStatus: 'delayed' as const,
      at: now,
    })),
  );
  // A context without the actor: whoever's request noticed the delay did not cause it.
  await createNotifications(
    { db, now, publishEvent },
    ...overdueTasks.map((task) => ({
      messageKey: 'taskDelayed' as const,
      messageParams: { taskTitle: task.title, dueAt: task.dueAt.toISOString() },
      audience: { staffIds: [task.assigneeId, task.creatorId] },
      target: { type: 'task' as const, id: task.id },
    })),
  );
  publishEvent({ type: 'tasksChanged', assigneeIds: overdueTasks.map((task) => task.assigneeId) });
}

/**
 * Delays each open task, or only `taskId`, once per `dueAt`. Every task query calls this first, so
 * that no response depends on when the scheduled job last ran.
 */
export async function markOverdueTasks(context: ServiceContext, taskId?: string): Promise<void> {
  const overdueTasks = await prepareOverdueQuery(context.db).execute({ now: context.now, taskId });
  for (let startIndex = 0; startIndex < overdueTasks.length; startIndex += MAX_BATCH_SIZE) {
    await delayTasks(context, overdueTasks.slice(startIndex, startIndex + MAX_BATCH_SIZE));
  }
}
