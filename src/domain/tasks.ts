import { isValidTaskTransition } from '../../server/src/rules/taskTransitions';
import type { Task, TaskKind, TaskStatus } from '../api/generated/api';
import { isWaitingOp, type OpsByRecordId, type PendingOp } from './pendingOps';

export interface TaskFilters {
  kind?: TaskKind;
  status?: TaskStatus;
  assigneeId?: string;
  /** Labels `assigneeId` on screen. */
  assigneeName?: string;
}

export type TaskStatusOp = Extract<PendingOp, { kind: 'changeTaskStatus' }>;

/** Returns the ops on a task that the server's data, read at `readAtMs`, does not include yet. */
export function selectUnappliedOps(
  opsByRecordId: OpsByRecordId,
  taskId: string,
  readAtMs: number,
): TaskStatusOp[] {
  return (opsByRecordId.get(taskId) ?? [])
    .filter((op) => op.kind === 'changeTaskStatus')
    .filter(
      ({ outcome }) => outcome.status !== 'acknowledged' || outcome.acknowledgedAtMs >= readAtMs,
    );
}

function applyStatusOp<TTask extends Task>(
  task: TTask,
  { payload: { status } }: TaskStatusOp,
): TTask {
  if (!isValidTaskTransition(task.status, status)) return task;
  return { ...task, status, isOverdue: task.isOverdue && status !== 'done' };
}

/** A task that the server sent as overdue has had its one delay for this `dueAt`. */
function applyDueTime<TTask extends Task>(task: TTask, now: Date): TTask {
  if (task.status === 'done' || task.isOverdue || now <= new Date(task.dueAt)) return task;
  return { ...task, status: 'delayed', isOverdue: true };
}

/**
 * Returns `task` as the server will hold it once `ops` arrive. The server applies a due time that
 * has passed before it applies a waiting op, and so does this.
 */
export function projectTask<TTask extends Task>(
  task: TTask,
  ops: readonly TaskStatusOp[],
  now: Date,
): TTask {
  const serverTask = ops.filter((op) => !isWaitingOp(op)).reduce(applyStatusOp, task);
  return ops.filter(isWaitingOp).reduce(applyStatusOp, applyDueTime(serverTask, now));
}

export function countDelayedTasks(tasks: readonly Task[]): number {
  return tasks.filter((task) => task.status === 'delayed').length;
}

/** Filters and orders cached tasks as the server does its list. */
export function selectTasks(tasks: readonly Task[], { kind, status }: TaskFilters): Task[] {
  const getRank = (task: Task): number =>
    Number(task.status === 'done') - Number(task.status === 'delayed');
  return tasks
    .filter((task) => (!kind || task.kind === kind) && (!status || task.status === status))
    .sort(
      (first, second) =>
        getRank(first) - getRank(second) || Date.parse(first.dueAt) - Date.parse(second.dueAt),
    );
}
