import { useStore } from 'zustand';
import { hasErrorCode } from '../api/errors';
import type {
  GetTaskSummaryParams,
  Task,
  TaskCommentInput,
  TaskDetail,
  TaskEvent,
  TaskInput,
  TaskStatus,
  TaskSummary,
  Workload,
} from '../api/generated/api';
import { QUERY_SCOPES } from '../api/queryScopes';
import type { PendingOp } from '../domain/pendingOps';
import {
  countDelayedTasks,
  projectTask,
  selectTasks,
  selectUnappliedOps,
  type TaskFilters,
  type TaskStatusOp,
} from '../domain/tasks';
import { useApiMutation, type Mutation } from './useApiMutation';
import { useApiQuery, usePagedQuery, type DataSource } from './useApiQuery';
import { useAppServices } from './useAppServices';
import { useEffectiveOps } from './usePendingOps';
import { useCacheSource } from './usePilgrimCache';
import { useSaveRecord, type SaveRecord } from './useSaveRecord';
import { useCurrentStaff } from './useSession';

function toQueryParams({ kind, status, assigneeId }: TaskFilters): GetTaskSummaryParams {
  return { kind, status, assigneeId };
}

/** Returns a function that applies the due time and queued changes to a task read at `readAtMs`. */
function useProjectTask(): <TTask extends Task>(task: TTask, readAtMs: number) => TTask {
  const { clock } = useAppServices();
  const opsByRecordId = useEffectiveOps();
  return (task, readAtMs) =>
    projectTask(task, selectUnappliedOps(opsByRecordId, task.id, readAtMs), clock.getNow());
}

/** The signed-in staff member's tasks that were open at the last refresh. */
export function useCachedTasks(): DataSource<Task[]> {
  const { items: tasks, refreshedAtMs } = useStore(useAppServices().stores.taskCache);
  const getProjectedTask = useProjectTask();
  return useCacheSource(
    refreshedAtMs === null ? undefined : tasks.map((task) => getProjectedTask(task, refreshedAtMs)),
    refreshedAtMs ?? undefined,
  );
}

/** The server's list. For one's own tasks, the cache stands in while it loads and after a failure. */
export function useTaskList(filters: TaskFilters): DataSource<Task[]> {
  const getProjectedTask = useProjectTask();
  const cache = useCachedTasks();
  const isOwnList = filters.assigneeId === useCurrentStaff()?.id;
  const params = toQueryParams(filters);
  const source = usePagedQuery([QUERY_SCOPES.tasks, 'list', params], (api, cursor) =>
    api.listTasks({ ...params, cursor }),
  );

  if (isOwnList && cache.data && cache.updatedAtMs > source.updatedAtMs) {
    const cachedTasks = selectTasks(cache.data, filters);
    if (source.error || (!source.data && cachedTasks.length > 0)) {
      return { ...source, data: cachedTasks, updatedAtMs: cache.updatedAtMs, loadMore: undefined };
    }
  }
  return {
    ...source,
    data: source.data?.map((task) => getProjectedTask(task, source.updatedAtMs)),
  };
}

export interface TaskView extends Task {
  /** Undefined if only the cached task is available. */
  events?: TaskEvent[];
  /** Status changes from this phone that `events` does not include yet. */
  unlistedOps: TaskStatusOp[];
}

/** Shows the cached task at once, and the server's copy when that is newer. */
export function useTask(taskId: string): DataSource<TaskView> {
  const getProjectedTask = useProjectTask();
  const opsByRecordId = useEffectiveOps();
  const cache = useCachedTasks();
  const serverSource = useApiQuery([QUERY_SCOPES.tasks, taskId], (api) => api.getTask(taskId));
  const { data: serverTask, error, updatedAtMs } = serverSource;

  const isCacheNewer = cache.updatedAtMs > updatedAtMs && !hasErrorCode(error, 'NOT_FOUND');
  const cachedTask = isCacheNewer ? cache.data?.find((task) => task.id === taskId) : undefined;
  const task = cachedTask ?? (serverTask && getProjectedTask(serverTask, updatedAtMs));
  return {
    ...serverSource,
    updatedAtMs: cachedTask ? cache.updatedAtMs : updatedAtMs,
    data: task && {
      ...task,
      events: serverTask?.events,
      unlistedOps: selectUnappliedOps(opsByRecordId, taskId, updatedAtMs),
    },
  };
}

export function useTaskSummary(filters: TaskFilters): DataSource<TaskSummary> {
  const params = toQueryParams(filters);
  return useApiQuery([QUERY_SCOPES.tasks, 'summary', params], (api) => api.getTaskSummary(params));
}

/** Counts one's own tasks on the phone, with queued changes, and any others on the server. */
export function useOpenTaskCounts(
  assigneeId: string | undefined,
): Pick<Workload, 'openCount' | 'delayedCount'> | undefined {
  const ownTasks = useCachedTasks().data;
  const isOwnList = assigneeId === useCurrentStaff()?.id;
  const summary = useApiQuery(
    [QUERY_SCOPES.tasks, 'summary', { assigneeId, isOpen: true }],
    (api) => api.getTaskSummary({ assigneeId, isOpen: true }),
    { isEnabled: !isOwnList },
  ).data;
  if (!isOwnList) {
    return (
      summary && { openCount: summary.totalCount, delayedCount: summary.countByStatus.delayed }
    );
  }
  return (
    ownTasks && {
      openCount: ownTasks.filter((task) => task.status !== 'done').length,
      delayedCount: countDelayedTasks(ownTasks),
    }
  );
}

export function useWorkloads(filters: TaskFilters): DataSource<Workload[]> {
  const params = toQueryParams(filters);
  return usePagedQuery([QUERY_SCOPES.tasks, 'workloads', params], (api, cursor) =>
    api.listWorkloads({ ...params, cursor }),
  );
}

/** Returns a function that queues a status change; it resolves once the op is stored. */
export function useChangeTaskStatus(task: Task): Mutation<TaskStatus, PendingOp> {
  const { queue } = useAppServices();
  return (status) =>
    queue.enqueuePendingOp({
      kind: 'changeTaskStatus',
      payload: { status },
      recordId: task.id,
      recordLabel: task.title,
    });
}

/** Without `taskId` the mutation creates a task. */
export function useSaveTask(taskId: string | undefined): SaveRecord<TaskInput, TaskDetail> {
  return useSaveRecord(taskId, (api) => ({ create: api.createTask, update: api.updateTask }));
}

export function useCommentOnTask(taskId: string): Mutation<TaskCommentInput, TaskDetail> {
  return useApiMutation((api, input: TaskCommentInput, options) =>
    api.commentOnTask(taskId, input, options),
  );
}

export function useDeleteTask(): Mutation<string, void> {
  return useApiMutation((api, taskId: string) => api.deleteTask(taskId));
}
