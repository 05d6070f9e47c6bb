import { z } from 'zod';
import { textSchema, timestampSchema } from '../../http/fieldSchemas.ts';
import { ISSUE_CATEGORIES } from '../../rules/enums.ts';

export const issueCategorySchema = z.enum(ISSUE_CATEGORIES).meta({ id: 'IssueCategory' });

export const issueInputSchema = z
  .object({
    note: textSchema.min(1),
    category: issueCategorySchema.optional(),
    reportedAt: timestampSchema.nullish(),
  })
  .meta({ id: 'IssueInput' });
export type IssueInput = z.output<typeof issueInputSchema>;
