import { z } from 'zod';
import {
  booleanQuerySchema,
  idSchema,
  nameSchema,
  searchQuerySchema,
  textSchema,
} from '../../http/fieldSchemas.ts';
import { LANGUAGES, ROLES } from '../../rules/enums.ts';
import { MAX_NAME_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../../rules/limits.ts';
import { normalizeText } from '../../rules/text.ts';

export const roleSchema = z.enum(ROLES).meta({ id: 'Role' });
const languageSchema = z.enum(LANGUAGES).meta({ id: 'Language' });
export const passwordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

export const staffSchema = z
  .object({
    id: idSchema,
    authUserId: z.string(),
    name: z.string(),
    email: z.string(),
    role: roleSchema,
    teamId: idSchema.nullable(),
    teamName: z.string().nullable(),
    language: languageSchema,
    active: z.boolean(),
    mustChangePassword: z.boolean(),
  })
  .meta({ id: 'Staff' });
export type Staff = z.output<typeof staffSchema>;

export const staffInputSchema = z
  .object({
    name: nameSchema,
    email: z.string().overwrite(normalizeText).toLowerCase().max(MAX_NAME_LENGTH).check(z.email()),
    password: passwordSchema.describe('Temporary: its owner must change it at the next sign-in'),
    role: roleSchema,
    teamId: idSchema.nullish(),
    active: z.boolean().optional(),
  })
  .meta({ id: 'StaffInput' });
export type StaffInput = z.output<typeof staffInputSchema>;

export const staffPatchSchema = staffInputSchema.partial().meta({ id: 'StaffPatch' });

export const staffQuerySchema = searchQuerySchema.extend({
  teamId: idSchema.optional(),
  active: booleanQuerySchema.optional(),
});
export type StaffQuery = z.output<typeof staffQuerySchema>;

export const profilePatchSchema = z
  .object({ language: languageSchema.optional() })
  .meta({ id: 'ProfilePatch' });

export const pushTokenInputSchema = z
  .object({ pushToken: textSchema.nullable() })
  .meta({ id: 'PushTokenInput' });
