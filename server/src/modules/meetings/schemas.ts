import { z } from 'zod';
import {
  idSchema,
  nameSchema,
  pageQuerySchema,
  textSchema,
  timestampSchema,
} from '../../http/fieldSchemas.ts';
import { MEETING_STATUSES } from '../../rules/enums.ts';

const meetingStatusSchema = z.enum(MEETING_STATUSES).meta({ id: 'MeetingStatus' });

export const meetingSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    startAt: z.date(),
    endAt: z.date(),
    place: z.string(),
    status: meetingStatusSchema,
    needsUpdate: z.boolean().describe('Past endAt and still scheduled'),
    organizerId: idSchema,
    organizerName: z.string(),
    participantCount: z.int(),
  })
  .meta({ id: 'Meeting' });
export type Meeting = z.output<typeof meetingSchema>;

export const meetingDetailSchema = meetingSchema
  .extend({
    participantIds: z.array(idSchema),
    participants: z.array(
      z.object({ id: idSchema, name: z.string() }).meta({ id: 'MeetingParticipant' }),
    ),
  })
  .meta({ id: 'MeetingDetail' });
export type MeetingDetail = z.output<typeof meetingDetailSchema>;

export const meetingInputSchema = z
  .object({
    title: nameSchema,
    startAt: timestampSchema,
    endAt: timestampSchema,
    place: textSchema.optional().describe('A location or a link'),
    participantIds: z.array(idSchema).overwrite((ids) => [...new Set(ids)]),
  })
  .meta({ id: 'MeetingInput' });
export type MeetingInput = z.output<typeof meetingInputSchema>;

export const meetingPatchSchema = z
  .object({ ...meetingInputSchema.shape, status: meetingStatusSchema })
  .partial()
  .meta({ id: 'MeetingPatch' });
export type MeetingPatch = z.output<typeof meetingPatchSchema>;

export const meetingQuerySchema = pageQuerySchema.extend({
  period: z.enum(['upcoming', 'past']).meta({ id: 'MeetingPeriod' }).optional(),
});
export type MeetingQuery = z.output<typeof meetingQuerySchema>;
