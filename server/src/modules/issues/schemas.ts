import { z } from 'zod';
import { idSchema, textSchema, timestampSchema } from '../../http/fieldSchemas.ts';
import { ISSUE_CATEGORIES } from '../../rules/enums.ts';

export const issueCategorySchema = z.enum(ISSUE_CATEGORIES).meta({ id: 'IssueCategory' });

export const issueSchema = z
  .object({
    id: idSchema,
    pilgrimId: idSchema,
    pilgrimName: z.string(),
    category: issueCategorySchema,
    note: z.string(),
    reportedAt: z.date(),
    reportedBy: idSchema,
    reportedByName: z.string(),
    resolvedAt: z.date().nullable(),
    resolvedBy: idSchema.nullable(),
  })
  .meta({ id: 'Issue' });
export type Issue = z.output<typeof issueSchema>;

export const issueInputSchema = z
  .object({
    note: textSchema.min(1),
    category: issueCategorySchema.optional(),
    reportedAt: timestampSchema.nullish(),
  })
  .meta({ id: 'IssueInput' });
export type IssueInput = z.output<typeof issueInputSchema>;
