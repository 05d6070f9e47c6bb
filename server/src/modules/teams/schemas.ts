import { z } from 'zod';
import { idSchema, nameSchema } from '../../http/fieldSchemas.ts';

export const teamSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    memberCount: z.int().describe('Active staff in the team'),
  })
  .meta({ id: 'Team' });
export type Team = z.output<typeof teamSchema>;

export const teamInputSchema = z.object({ name: nameSchema }).meta({ id: 'TeamInput' });
export type TeamInput = z.output<typeof teamInputSchema>;

export const teamPatchSchema = teamInputSchema.partial().meta({ id: 'TeamPatch' });
