import { z } from 'zod';
import { idSchema, searchQuerySchema } from '../../http/fieldSchemas.ts';
import { MAX_BATCH_SIZE } from '../../rules/limits.ts';
import { citySchema } from '../hotels/schemas.ts';
import { genderSchema, pilgrimSchema } from '../pilgrims/schemas.ts';
import { groupFilterSchema } from './groupSchemas.ts';

function areDistinct(ids: string[]): boolean {
  return new Set(ids).size === ids.length;
}

const idListSchema = z.array(idSchema).refine(areDistinct, 'Expected distinct ids');
const idBatchSchema = idListSchema.min(1).max(MAX_BATCH_SIZE);

export const staySchema = z
  .object({
    id: idSchema,
    pilgrimId: idSchema,
    roomId: idSchema,
    checkInAt: z.date(),
    checkOutAt: z.date().nullable(),
    byStaff: idSchema,
    fullName: z.string(),
    gender: genderSchema,
    nationality: z.string(),
    passportNo: z.string().nullable(),
    nationalId: z.string().nullable(),
    groupName: z.string().nullable(),
    roomNumber: z.string(),
    hotelId: idSchema,
    hotelName: z.string(),
    hotelCity: citySchema,
  })
  .meta({ id: 'Stay' });
export type Stay = z.output<typeof staySchema>;

export const stayListSchema = z.object({ items: z.array(staySchema) }).meta({ id: 'StayList' });
export type StayList = z.output<typeof stayListSchema>;

export const stayInputSchema = z
  .object({
    pilgrimId: idSchema,
    roomId: idSchema,
    requiresSameFamily: z
      .boolean()
      .optional()
      .describe('If true, mixing unrelated genders fails with FAMILY_MISMATCH. Default: false'),
  })
  .meta({ id: 'StayInput' });
export type StayInput = z.output<typeof stayInputSchema>;

export const moveInputSchema = stayInputSchema.omit({ pilgrimId: true }).meta({ id: 'MoveInput' });
export type MoveInput = z.output<typeof moveInputSchema>;

export const stayQuerySchema = searchQuerySchema.extend({
  hotelId: idSchema.optional(),
  pilgrimId: idSchema.optional(),
  ...groupFilterSchema.shape,
});
export type StayQuery = z.output<typeof stayQuerySchema>;

const assignmentSchema = z
  .object({
    pilgrimId: idSchema,
    roomId: idSchema,
    expectedStayId: idSchema.nullish().describe("The pilgrim's open stay, or null without one"),
  })
  .meta({ id: 'Assignment' });
export type Assignment = z.output<typeof assignmentSchema>;

export const planInputSchema = z
  .object({ hotelId: idSchema, pilgrimIds: idBatchSchema })
  .meta({ id: 'PlanInput' });
export type PlanInput = z.output<typeof planInputSchema>;

const unassignedCodeSchema = z
  .enum(['NO_ELIGIBLE_ROOM', 'PILGRIM_NOT_RECEIVED', 'ALREADY_HOUSED'])
  .meta({ id: 'UnassignedCode', description: 'ALREADY_HOUSED: keeps their room in this hotel' });
export type UnassignedCode = z.output<typeof unassignedCodeSchema>;

const planPilgrimSchema = pilgrimSchema
  .pick({
    fullName: true,
    gender: true,
    nationality: true,
    passportNo: true,
    nationalId: true,
    groupName: true,
    familyCode: true,
    needsWheelchair: true,
    status: true,
  })
  .extend({ pilgrimId: idSchema, openStayId: idSchema.nullable() })
  .meta({ id: 'PlanPilgrim' });
export type PlanPilgrim = z.output<typeof planPilgrimSchema>;

export const roomPlanSchema = z
  .object({
    assignments: z.array(assignmentSchema),
    unassigned: z.array(z.object({ pilgrimId: idSchema, code: unassignedCodeSchema })),
    pilgrims: z.array(planPilgrimSchema),
  })
  .meta({ id: 'RoomPlan' });
export type RoomPlan = z.output<typeof roomPlanSchema>;

export const batchInputSchema = z
  .object({
    assignments: z
      .array(assignmentSchema)
      .min(1)
      .max(MAX_BATCH_SIZE)
      .refine(
        (assignments) => areDistinct(assignments.map(({ pilgrimId }) => pilgrimId)),
        'Expected one assignment per pilgrimId',
      ),
  })
  .meta({ id: 'BatchInput' });

export const swapInputSchema = z
  .object({ stayIds: idListSchema.length(2) })
  .meta({ id: 'SwapInput' });

export const checkOutInputSchema = z
  .object({ stayIds: idBatchSchema })
  .meta({ id: 'CheckOutInput' });

export const reactivationInputSchema = z
  .object({ pilgrimIds: idBatchSchema })
  .meta({ id: 'ReactivationInput' });
