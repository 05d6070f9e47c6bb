import { z } from 'zod';
import {
  createOptionalTextSchema,
  dateSchema,
  idSchema,
  nameSchema,
  searchQuerySchema,
} from '../../http/fieldSchemas.ts';
import { PHONE_NUMBER_PATTERN } from '../../rules/identifiers.ts';
import { normalizeText } from '../../rules/text.ts';

export const guideSchema = z
  .object({ id: idSchema, name: z.string(), onDutyDate: dateSchema, phone: z.string().nullable() })
  .meta({ id: 'Guide' });
export type Guide = z.output<typeof guideSchema>;

export const guideInputSchema = z
  .object({
    name: nameSchema,
    onDutyDate: dateSchema,
    phone: createOptionalTextSchema(
      z.string().overwrite(normalizeText).regex(PHONE_NUMBER_PATTERN),
    ),
  })
  .meta({ id: 'GuideInput' });
export type GuideInput = z.output<typeof guideInputSchema>;

export const guidePatchSchema = guideInputSchema.partial().meta({ id: 'GuidePatch' });

export const guideQuerySchema = searchQuerySchema.extend({ onDutyDate: dateSchema.optional() });
export type GuideQuery = z.output<typeof guideQuerySchema>;

export const guideAssignmentSchema = z
  .object({ flightId: idSchema, groupName: nameSchema })
  .meta({ id: 'GuideAssignment' });
export type GuideAssignment = z.output<typeof guideAssignmentSchema>;

export const guideAssignmentResultSchema = z
  .object({ pilgrimCount: z.int() })
  .meta({ id: 'GuideAssignmentResult' });
