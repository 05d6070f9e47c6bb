import { z } from 'zod';
import { idSchema, nameSchema, searchQuerySchema } from '../../http/fieldSchemas.ts';
import { CITIES } from '../../rules/enums.ts';

export const citySchema = z.enum(CITIES).meta({ id: 'City' });

export const hotelSchema = z
  .object({
    id: idSchema,
    city: citySchema,
    name: z.string(),
    roomCount: z.int(),
    bedCount: z.int(),
    freeBedCount: z.int(),
  })
  .meta({ id: 'Hotel' });
export type Hotel = z.output<typeof hotelSchema>;

export const hotelInputSchema = z
  .object({ city: citySchema, name: nameSchema })
  .meta({ id: 'HotelInput' });
export type HotelInput = z.output<typeof hotelInputSchema>;

export const hotelPatchSchema = hotelInputSchema.partial().meta({ id: 'HotelPatch' });

export const hotelQuerySchema = searchQuerySchema.extend({ city: citySchema.optional() });
export type HotelQuery = z.output<typeof hotelQuerySchema>;
