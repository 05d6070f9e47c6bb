import { sql } from 'drizzle-orm';
import { bigint, boolean, index, pgEnum, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { TASK_KINDS, TASK_PRIORITIES, TASK_STATUSES } from '../../rules/enums.ts';
import { staff } from './accounts.ts';
import { createIdColumn, createTimestampColumn } from './columns.ts';

export const taskKindEnum = pgEnum('task_kind', TASK_KINDS);
export const taskPriorityEnum = pgEnum('task_priority', TASK_PRIORITIES);
export const taskStatusEnum = pgEnum('task_status', TASK_STATUSES);

export const DONE_TASK_RANK = 2;

export const tasks = pgTable(
  'tasks',
  {
    id: createIdColumn(),
    title: text().notNull(),
    kind: taskKindEnum().notNull(),
    description: text().notNull().default(''),
    assigneeId: uuid()
      .notNull()
      .references(() => staff.id),
    creatorId: uuid()
      .notNull()
      .references(() => staff.id),
    dueAt: createTimestampColumn().notNull(),
    priority: taskPriorityEnum().notNull(),
    status: taskStatusEnum().notNull().default('pending'),
    /** True once the task has been delayed for its current `dueAt`, even if it was then resumed. */
    isDelayRecorded: boolean().notNull().default(false),
    /** Lists show delayed tasks, then other open tasks, then done tasks. */
    listRank: smallint()
      .notNull()
      .generatedAlwaysAs(
        sql.raw(`case status when 'delayed' then 0 when 'done' then ${DONE_TASK_RANK} else 1 end`),
      ),
    createdAt: createTimestampColumn().notNull(),
    updatedAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index('tasks_list').on(table.listRank, table.dueAt, table.id),
    index('tasks_assignee').on(table.assigneeId, table.listRank, table.dueAt, table.id),
    index('tasks_status').on(table.status, table.listRank, table.dueAt, table.id),
    index('tasks_counts').on(table.kind, table.status),
    index('tasks_awaiting_delay')
      .on(table.dueAt)
      .where(sql`status <> 'done' and not is_delay_recorded`),
  ],
);

export const taskEvents = pgTable(
  'task_events',
  {
    id: createIdColumn(),
    /** Orders a history; `at` cannot, because a request reads the clock before it gets the lock. */
    sequenceNumber: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    taskId: uuid()
      .notNull()
      .references(() => tasks.id, { onDelete: 'cascade' }),
    fromStatus: taskStatusEnum().notNull(),
    toStatus: taskStatusEnum().notNull(),
    at: createTimestampColumn().notNull(),
    /** Null for an automatic delay. */
    byStaff: uuid().references(() => staff.id),
    comment: text(),
  },
  (table) => [index('task_events_task').on(table.taskId, table.sequenceNumber)],
);
