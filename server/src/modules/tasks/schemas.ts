import { z } from 'zod';
import {
  booleanQuerySchema,
  createOptionalTextSchema,
  idSchema,
  nameSchema,
  pageQuerySchema,
  textSchema,
  timestampSchema,
} from '../../http/fieldSchemas.ts';
import { TASK_KINDS, TASK_PRIORITIES, TASK_STATUSES } from '../../rules/enums.ts';

const taskKindSchema = z.enum(TASK_KINDS).meta({ id: 'TaskKind' });
const taskPrioritySchema = z.enum(TASK_PRIORITIES).meta({ id: 'TaskPriority' });
const taskStatusSchema = z.enum(TASK_STATUSES).meta({ id: 'TaskStatus' });

export const taskSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    kind: taskKindSchema,
    description: z.string(),
    assigneeId: idSchema,
    assigneeName: z.string(),
    creatorId: idSchema,
    creatorName: z.string(),
    dueAt: z.date(),
    priority: taskPrioritySchema,
    status: taskStatusSchema,
    isOverdue: z.boolean().describe('Past dueAt and not done, whether delayed or resumed'),
    createdAt: z.date(),
    updatedAt: z.date(),
  })
  .meta({ id: 'Task' });
export type Task = z.output<typeof taskSchema>;

const taskEventSchema = z
  .object({
    id: idSchema,
    taskId: idSchema,
    fromStatus: taskStatusSchema,
    toStatus: taskStatusSchema,
    at: z.date(),
    byStaff: idSchema.nullable().describe('Null for an automatic delay'),
    byStaffName: z.string().nullable(),
    comment: z.string().nullable(),
  })
  .meta({
    id: 'TaskEvent',
    description: 'A status change, or a comment if both statuses are equal',
  });

export const taskDetailSchema = taskSchema
  .extend({ events: z.array(taskEventSchema).describe('Oldest first') })
  .meta({ id: 'TaskDetail' });
export type TaskDetail = z.output<typeof taskDetailSchema>;

export const taskInputSchema = z
  .object({
    title: nameSchema,
    kind: taskKindSchema,
    description: textSchema.optional(),
    assigneeId: idSchema,
    dueAt: timestampSchema,
    priority: taskPrioritySchema,
  })
  .meta({ id: 'TaskInput' });
export type TaskInput = z.output<typeof taskInputSchema>;

export const taskPatchSchema = taskInputSchema.partial().meta({ id: 'TaskPatch' });

export const taskStatusInputSchema = z
  .object({ status: taskStatusSchema, comment: createOptionalTextSchema(textSchema) })
  .meta({ id: 'TaskStatusInput' });
export type TaskStatusInput = z.output<typeof taskStatusInputSchema>;

export const taskCommentInputSchema = z
  .object({ comment: textSchema.min(1) })
  .meta({ id: 'TaskCommentInput' });

export const taskFiltersSchema = z.object({
  kind: taskKindSchema.optional(),
  status: taskStatusSchema.optional(),
  assigneeId: idSchema.optional(),
  isOpen: booleanQuerySchema.optional().describe('An open task has any status but done'),
});
export type TaskFilters = z.output<typeof taskFiltersSchema>;

export const taskQuerySchema = pageQuerySchema.extend(taskFiltersSchema.shape);
export type TaskQuery = z.output<typeof taskQuerySchema>;

export const taskSummarySchema = z
  .object({
    totalCount: z.int(),
    completionPercent: z.int().nullable().describe('Null with no tasks'),
    countByStatus: z.object({
      pending: z.int(),
      inProgress: z.int(),
      delayed: z.int(),
      suspended: z.int(),
      done: z.int(),
    }),
    countByKind: z.object({
      program: z.int(),
      companyEvaluation: z.int(),
      internal: z.int(),
      hajjAffairsOffice: z.int(),
    }),
  })
  .meta({ id: 'TaskSummary' });
export type TaskSummary = z.output<typeof taskSummarySchema>;

export const workloadSchema = z
  .object({
    assigneeId: idSchema,
    assigneeName: z.string(),
    openCount: z.int(),
    delayedCount: z.int(),
  })
  .meta({ id: 'Workload' });
export type Workload = z.output<typeof workloadSchema>;
