import { defineRoute, type ActorContext, type RouteInput } from '../../http/defineRoute.ts';
import { createPageSchema, idParamsSchema, idSchema } from '../../http/fieldSchemas.ts';
import { getTask, listTasks } from './queries.ts';
import {
  taskCommentInputSchema,
  taskDetailSchema,
  taskFiltersSchema,
  taskInputSchema,
  taskPatchSchema,
  taskQuerySchema,
  taskSchema,
  taskStatusInputSchema,
  taskSummarySchema,
  workloadSchema,
  type TaskDetail,
} from './schemas.ts';
import { changeTaskStatus, commentOnTask, createTask, deleteTask, updateTask } from './service.ts';
import { listWorkloads, summarizeTasks } from './summary.ts';

/** A read first delays the tasks that are overdue, which is a write. */
const readRoute = { method: 'get', transactionMode: 'readWrite' } as const;
const recordRoute = { params: idParamsSchema, response: taskDetailSchema };

function getPathTask(
  context: ActorContext,
  { params }: RouteInput<{ id: string }>,
): Promise<TaskDetail> {
  return getTask(context, params.id);
}

export const taskRoutes = [
  defineRoute({
    ...readRoute,
    path: '/tasks',
    operationId: 'listTasks',
    summary: 'List tasks by due time, with delayed tasks first and done tasks last',
    role: 'supervisor',
    query: taskQuerySchema,
    response: createPageSchema(taskSchema, 'TaskPage'),
    handler: (context, { query }) => listTasks(context, query),
  }),
  defineRoute({
    ...readRoute,
    path: '/tasks/summary',
    operationId: 'getTaskSummary',
    summary: 'Count tasks by status and by kind',
    role: 'supervisor',
    query: taskFiltersSchema,
    response: taskSummarySchema,
    handler: (context, { query }) => summarizeTasks(context, query),
  }),
  defineRoute({
    ...readRoute,
    path: '/tasks/workloads',
    operationId: 'listWorkloads',
    summary: 'Count open and delayed tasks by assignee',
    role: 'lead',
    query: taskQuerySchema.omit({ isOpen: true }),
    response: createPageSchema(workloadSchema, 'WorkloadPage'),
    handler: (context, { query }) => listWorkloads(context, query),
  }),
  defineRoute({
    ...readRoute,
    ...recordRoute,
    path: '/tasks/{id}',
    operationId: 'getTask',
    summary: 'Get a task with its events',
    role: 'supervisor',
    handler: getPathTask,
  }),
  defineRoute({
    method: 'post',
    path: '/tasks',
    operationId: 'createTask',
    summary: 'Create and assign a task',
    role: 'lead',
    body: taskInputSchema,
    response: taskDetailSchema,
    status: 201,
    replay: {
      saveResult: (task) => task.id,
      loadResponse: (context, _input, savedId) => getTask(context, idSchema.parse(savedId)),
    },
    handler: async (context, { body }) => getTask(context, await createTask(context, body)),
  }),
  defineRoute({
    ...recordRoute,
    method: 'patch',
    path: '/tasks/{id}',
    operationId: 'updateTask',
    summary: "Edit or reassign a task; a future dueAt restores a delayed task's previous status",
    role: 'lead',
    body: taskPatchSchema,
    handler: async (context, { params, body }) => {
      await updateTask(context, params.id, body);
      return getTask(context, params.id);
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/tasks/{id}',
    operationId: 'deleteTask',
    summary: 'Delete a task and its events',
    role: 'lead',
    params: idParamsSchema,
    handler: (context, { params }) => deleteTask(context, params.id),
  }),
  defineRoute({
    ...recordRoute,
    method: 'post',
    path: '/tasks/{id}/status',
    operationId: 'changeTaskStatus',
    summary: "Change a task's status, as its assignee or a lead",
    role: 'supervisor',
    body: taskStatusInputSchema,
    replay: { loadResponse: getPathTask },
    handler: async (context, { params, body }) => {
      await changeTaskStatus(context, params.id, body);
      return getTask(context, params.id);
    },
  }),
  defineRoute({
    ...recordRoute,
    method: 'post',
    path: '/tasks/{id}/comments',
    operationId: 'commentOnTask',
    summary: 'Comment on a task',
    role: 'supervisor',
    body: taskCommentInputSchema,
    replay: { loadResponse: getPathTask },
    handler: async (context, { params, body }) => {
      await commentOnTask(context, params.id, body.comment);
      return getTask(context, params.id);
    },
  }),
];
