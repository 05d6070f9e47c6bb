import { z } from 'zod';
import { shortTextSchema } from '../../http/fieldSchemas.ts';
import { MAX_PASSWORD_LENGTH } from '../../rules/limits.ts';
import { normalizeText } from '../../rules/text.ts';
import { passwordSchema, roleSchema, staffSchema } from '../staff/schemas.ts';

const typedPasswordSchema = z.string().max(MAX_PASSWORD_LENGTH);

export const loginInputSchema = z
  .object({
    email: shortTextSchema.overwrite(normalizeText).toLowerCase(),
    password: typedPasswordSchema,
  })
  .meta({ id: 'LoginInput' });
export type LoginInput = z.output<typeof loginInputSchema>;

export const loginResultSchema = z
  .object({ token: z.string(), staff: staffSchema, role: roleSchema })
  .meta({ id: 'LoginResult' });
export type LoginResult = z.output<typeof loginResultSchema>;

export const passwordChangeSchema = z
  .object({ currentPassword: typedPasswordSchema, newPassword: passwordSchema })
  .refine((input) => input.newPassword !== input.currentPassword, {
    path: ['newPassword'],
    message: 'Expected a value different from currentPassword',
  })
  .meta({ id: 'PasswordChange' });
export type PasswordChange = z.output<typeof passwordChangeSchema>;
