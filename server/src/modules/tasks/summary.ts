import { count, eq } from 'drizzle-orm';
import { z } from 'zod';
import { countWhere } from '../../db/conditions.ts';
import { selectPage, type Page, type SortOrder } from '../../db/pagination.ts';
import { staff, tasks } from '../../db/schema/index.ts';
import { idSchema } from '../../http/fieldSchemas.ts';
import type { ServiceContext } from '../../runtime.ts';
import { markOverdueTasks } from './overdue.ts';
import { filterTasks } from './queries.ts';
import type { TaskFilters, TaskQuery, TaskSummary, Workload } from './schemas.ts';

export async function summarizeTasks(
  context: ServiceContext,
  filters: TaskFilters,
): Promise<TaskSummary> {
  await markOverdueTasks(context);
  const groups = await context.db
    .select({ kind: tasks.kind, status: tasks.status, taskCount: count() })
    .from(tasks)
    .where(filterTasks(filters))
    .groupBy(tasks.kind, tasks.status);

  const countByStatus = { pending: 0, inProgress: 0, delayed: 0, suspended: 0, done: 0 };
  const countByKind = { program: 0, companyEvaluation: 0, internal: 0, hajjAffairsOffice: 0 };
  let totalCount = 0;
  for (const { kind, status, taskCount } of groups) {
    countByStatus[status] += taskCount;
    countByKind[kind] += taskCount;
    totalCount += taskCount;
  }
  const completionPercent =
    totalCount === 0 ? null : Math.round((countByStatus.done * 100) / totalCount);
  return { totalCount, completionPercent, countByStatus, countByKind };
}

/** Lists the assignees of open tasks, those with the most delayed tasks first. */
export async function listWorkloads(
  context: ServiceContext,
  query: TaskQuery,
): Promise<Page<Workload>> {
  const { db } = context;
  await markOverdueTasks(context);
  const counts = db
    .select({
      assigneeId: tasks.assigneeId,
      openCount: count().as('open_count'),
      delayedCount: countWhere(eq(tasks.status, 'delayed')).as('delayed_count'),
    })
    .from(tasks)
    .where(filterTasks({ ...query, isOpen: true }))
    .groupBy(tasks.assigneeId)
    .as('counts');
  const { assigneeId, openCount, delayedCount } = counts;
  const order: SortOrder<Workload> = {
    isDescending: true,
    keys: [
      { expression: delayedCount, schema: z.int(), getValue: (row) => row.delayedCount },
      { expression: openCount, schema: z.int(), getValue: (row) => row.openCount },
      { expression: assigneeId, schema: idSchema, getValue: (row) => row.assigneeId },
    ],
  };
  const select = db
    .select({ assigneeId, assigneeName: staff.name, openCount, delayedCount })
    .from(counts)
    .innerJoin(staff, eq(staff.id, assigneeId));
  return selectPage(select, undefined, order, query);
}
