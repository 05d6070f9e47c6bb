import { and, desc, eq, ne } from 'drizzle-orm';
import { getOnlyRow, requireRecord, updateRecord } from '../../db/records.ts';
import { taskEvents, tasks } from '../../db/schema/index.ts';
import { ApiError } from '../../http/apiError.ts';
import type { ActorContext } from '../../http/defineRoute.ts';
import { canChangeTaskStatus, isValidTaskTransition } from '../../rules/taskTransitions.ts';
import { createNotifications } from '../notifications/createNotifications.ts';
import { assertActiveStaff } from '../staff/activeStaff.ts';
import { markOverdueTasks } from './overdue.ts';
import type { TaskInput, TaskStatusInput } from './schemas.ts';

type TaskRow = typeof tasks.$inferSelect;

/** Locks the task for the rest of the transaction, so that its events form one chain. */
async function lockTask(context: ActorContext, id: string): Promise<TaskRow> {
  await markOverdueTasks(context, id);
  const rows = await context.db.select().from(tasks).where(eq(tasks.id, id)).for('no key update');
  return requireRecord(rows, tasks, id);
}

function notifyStaff(
  context: ActorContext,
  messageKey: 'taskAssigned' | 'taskCommented',
  task: Pick<TaskRow, 'id' | 'title'>,
  staffIds: string[],
): Promise<void> {
  return createNotifications(context, {
    messageKey,
    messageParams: { taskTitle: task.title, staffName: context.actor.name },
    audience: { staffIds },
    target: { type: 'task', id: task.id },
  });
}

/** Appends a TaskEvent from the locked task's status to `status`, and applies it. */
async function recordTaskEvent(
  context: ActorContext,
  task: TaskRow,
  { status, comment }: TaskStatusInput,
): Promise<void> {
  const { db, now, actor } = context;
  await updateRecord(db, tasks, task.id, { status, updatedAt: now });
  await db.insert(taskEvents).values({
    taskId: task.id,
    fromStatus: task.status,
    toStatus: status,
    at: now,
    byStaff: actor.id,
    comment,
  });
  if (comment) await notifyStaff(context, 'taskCommented', task, [task.assigneeId, task.creatorId]);
  context.publishEvent({ type: 'tasksChanged', assigneeIds: [task.assigneeId] });
}

async function restoreStatusBeforeDelay(context: ActorContext, task: TaskRow): Promise<void> {
  const delayEvent = getOnlyRow(
    await context.db
      .select()
      .from(taskEvents)
      .where(and(eq(taskEvents.taskId, task.id), ne(taskEvents.fromStatus, 'delayed')))
      .orderBy(desc(taskEvents.sequenceNumber))
      .limit(1),
  );
  await recordTaskEvent(context, task, { status: delayEvent.fromStatus });
}

/** Returns the new task's id. */
export async function createTask(context: ActorContext, input: TaskInput): Promise<string> {
  const { db, now, actor } = context;
  await assertActiveStaff(db, [input.assigneeId], 'assigneeId');
  const values = { ...input, creatorId: actor.id, createdAt: now, updatedAt: now };
  const task = getOnlyRow(await db.insert(tasks).values(values).returning());
  await notifyStaff(context, 'taskAssigned', task, [task.assigneeId]);
  context.publishEvent({ type: 'tasksChanged', assigneeIds: [task.assigneeId] });
  return task.id;
}

export async function updateTask(
  context: ActorContext,
  id: string,
  changes: Partial<TaskInput>,
): Promise<void> {
  const { db, now } = context;
  const task = await lockTask(context, id);
  const { title, assigneeId, dueAt } = { ...task, ...changes };
  if (assigneeId !== task.assigneeId) {
    await assertActiveStaff(db, [assigneeId], 'assigneeId');
    await notifyStaff(context, 'taskAssigned', { id, title }, [assigneeId]);
  }
  await updateRecord(db, tasks, id, { ...changes, updatedAt: now });

  const staysDelayed = task.status === 'delayed' && dueAt < now;
  if (dueAt.getTime() !== task.dueAt.getTime() && !staysDelayed) {
    await updateRecord(db, tasks, id, { isDelayRecorded: false });
    if (task.status === 'delayed') await restoreStatusBeforeDelay(context, task);
  }
  context.publishEvent({ type: 'tasksChanged', assigneeIds: [task.assigneeId, assigneeId] });
}

export async function changeTaskStatus(
  context: ActorContext,
  id: string,
  input: TaskStatusInput,
): Promise<void> {
  const task = await lockTask(context, id);
  if (!canChangeTaskStatus(context.actor, task)) {
    throw new ApiError('FORBIDDEN', `Only the assignee or a lead changes a status: taskId=${id}`);
  }
  if (!isValidTaskTransition(task.status, input.status)) {
    throw new ApiError(
      'INVALID_TRANSITION',
      `Invalid task transition: taskId=${id}, fromStatus=${task.status}, toStatus=${input.status}`,
      { fromStatus: task.status, toStatus: input.status },
    );
  }
  await recordTaskEvent(context, task, input);
}

export async function commentOnTask(
  context: ActorContext,
  id: string,
  comment: string,
): Promise<void> {
  const task = await lockTask(context, id);
  await recordTaskEvent(context, task, { status: task.status, comment });
}

export async function deleteTask({ db, publishEvent }: ActorContext, id: string): Promise<void> {
  const task = requireRecord(await db.delete(tasks).where(eq(tasks.id, id)).returning(), tasks, id);
  publishEvent({ type: 'tasksChanged', assigneeIds: [task.assigneeId] });
}
