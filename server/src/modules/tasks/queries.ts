import { and, eq, getTableColumns, lt, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { filterEquals } from '../../db/conditions.ts';
import type { Database } from '../../db/database.ts';
import { selectPage, type Page, type SortOrder } from '../../db/pagination.ts';
import { requireRecord } from '../../db/records.ts';
import { DONE_TASK_RANK, staff, taskEvents, tasks } from '../../db/schema/index.ts';
import { createIdSortKey } from '../../db/sortOrders.ts';
import { timestampSchema } from '../../http/fieldSchemas.ts';
import type { ServiceContext } from '../../runtime.ts';
import { markOverdueTasks } from './overdue.ts';
import type { Task, TaskDetail, TaskFilters, TaskQuery } from './schemas.ts';

const { isDelayRecorded, ...taskColumns } = getTableColumns(tasks);
const { sequenceNumber, ...eventColumns } = getTableColumns(taskEvents);
const assignees = alias(staff, 'assignees');
const creators = alias(staff, 'creators');

const urgencyOrder: SortOrder<Task & { listRank: number }> = {
  keys: [
    {
      expression: tasks.listRank,
      schema: z.int().min(0).max(DONE_TASK_RANK),
      getValue: (task) => task.listRank,
    },
    { expression: tasks.dueAt, schema: timestampSchema, getValue: (task) => task.dueAt },
    createIdSortKey(tasks),
  ],
};

function selectTasks(db: Database) {
  return db
    .select({
      ...taskColumns,
      assigneeName: assignees.name,
      creatorName: creators.name,
      isOverdue: sql<boolean>`${isDelayRecorded} and ${tasks.status} <> 'done'`,
    })
    .from(tasks)
    .innerJoin(assignees, eq(assignees.id, tasks.assigneeId))
    .innerJoin(creators, eq(creators.id, tasks.creatorId));
}

function omitListRank({ listRank, ...task }: Task & { listRank: number }): Task {
  return task;
}

export function filterTasks({ kind, status, assigneeId, isOpen }: TaskFilters): SQL | undefined {
  const compareRank = isOpen ? lt : eq;
  return and(
    filterEquals(tasks.kind, kind),
    filterEquals(tasks.status, status),
    filterEquals(tasks.assigneeId, assigneeId),
    isOpen === undefined ? undefined : compareRank(tasks.listRank, DONE_TASK_RANK),
  );
}

export async function listTasks(context: ServiceContext, query: TaskQuery): Promise<Page<Task>> {
  await markOverdueTasks(context);
  const page = await selectPage(selectTasks(context.db), filterTasks(query), urgencyOrder, query);
  return { ...page, items: page.items.map(omitListRank) };
}

export async function getTask(context: ServiceContext, id: string): Promise<TaskDetail> {
  const { db } = context;
  await markOverdueTasks(context, id);
  const task = requireRecord(await selectTasks(db).where(eq(tasks.id, id)), tasks, id);
  const events = await db
    .select({ ...eventColumns, byStaffName: staff.name })
    .from(taskEvents)
    .leftJoin(staff, eq(staff.id, taskEvents.byStaff))
    .where(eq(taskEvents.taskId, id))
    .orderBy(sequenceNumber);
  return { ...omitListRank(task), events };
}
