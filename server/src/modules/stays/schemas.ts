import { z } from 'zod';
import { idSchema, searchQuerySchema } from '../../http/fieldSchemas.ts';
import { citySchema } from '../hotels/schemas.ts';
import { genderSchema } from '../pilgrims/schemas.ts';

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
    groupName: z.string().nullable(),
    roomNumber: z.string(),
    hotelId: idSchema,
    hotelName: z.string(),
    hotelCity: citySchema,
  })
  .meta({ id: 'Stay' });
export type Stay = z.output<typeof staySchema>;

export const stayInputSchema = z
  .object({ pilgrimId: idSchema, roomId: idSchema })
  .meta({ id: 'StayInput' });
export type StayInput = z.output<typeof stayInputSchema>;

export const moveInputSchema = z.object({ roomId: idSchema }).meta({ id: 'MoveInput' });

export const stayQuerySchema = searchQuerySchema.extend({
  hotelId: idSchema.optional(),
  pilgrimId: idSchema.optional(),
});
export type StayQuery = z.output<typeof stayQuerySchema>;
