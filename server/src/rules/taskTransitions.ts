import type { Role, TaskStatus } from './enums.ts';
import { hasRole } from './roles.ts';

/** Only the due time makes a task `delayed`. */
export type SelectableTaskStatus = Exclude<TaskStatus, 'delayed'>;

/** The statuses that staff may choose from each status; the usual next step comes first. */
export const TASK_TRANSITIONS: Record<TaskStatus, readonly SelectableTaskStatus[]> = {
  pending: ['inProgress', 'suspended'],
  inProgress: ['done', 'suspended'],
  delayed: ['inProgress', 'done'],
  suspended: ['inProgress', 'pending'],
  done: [],
};

export function isValidTaskTransition(fromStatus: TaskStatus, toStatus: TaskStatus): boolean {
  return TASK_TRANSITIONS[fromStatus].some((status) => status === toStatus);
}

export function canChangeTaskStatus(
  staff: { id: string; role: Role },
  task: { assigneeId: string },
): boolean {
  return staff.id === task.assigneeId || hasRole(staff.role, 'lead');
}
