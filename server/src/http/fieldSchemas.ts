import { z } from 'zod';
import type { Page } from '../db/pagination.ts';
import {
  MAX_NAME_LENGTH,
  MAX_PAGE_SIZE,
  MAX_TEXT_LENGTH,
  MAX_YEAR,
  MIN_YEAR,
} from '../rules/limits.ts';
import { collapseWhitespace } from '../rules/text.ts';

const DEFAULT_PAGE_SIZE = 50;
const YEAR_RANGE_MESSAGE = `Expected a year from ${MIN_YEAR} to ${MAX_YEAR}`;

/** Tests the UTC year, because responses and page cursors repeat a timestamp in UTC. */
function hasSupportedYear(isoText: string): boolean {
  const year = new Date(isoText).getUTCFullYear();
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

/** PostgreSQL cannot store NUL or a lone surrogate. */
export const storableStringSchema = z
  .string()
  .refine(
    (text) => !text.includes('\0') && text.isWellFormed(),
    'Expected well-formed Unicode without NUL',
  );

export const idSchema = z.guid().toLowerCase();
export const shortTextSchema = storableStringSchema
  .overwrite(collapseWhitespace)
  .max(MAX_NAME_LENGTH);
export const nameSchema = shortTextSchema.min(1);
export const textSchema = storableStringSchema.trim().max(MAX_TEXT_LENGTH);
export const dateSchema = z.iso.date().refine(hasSupportedYear, YEAR_RANGE_MESSAGE);

/** Parses an ISO 8601 input into a `Date`. Responses declare timestamps as `z.date()`. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .refine(hasSupportedYear, YEAR_RANGE_MESSAGE)
  .transform((isoText) => new Date(isoText));

export const booleanQuerySchema = z.stringbool().meta({ type: 'boolean' });

/** Makes a text field optional; null and blank text both clear it. */
export function createOptionalTextSchema(schema: z.ZodString) {
  return z
    .preprocess(
      (value) => (typeof value === 'string' && value.trim() === '' ? null : value),
      schema.nullable(),
    )
    .optional();
}

export const idParamsSchema = z.object({ id: idSchema });

export const pageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  cursor: z.string().optional(),
});

export const searchQuerySchema = pageQuerySchema.extend({ search: shortTextSchema.optional() });
export type SearchQuery = z.output<typeof searchQuerySchema>;

export function createPageSchema<TItem>(
  itemSchema: z.ZodType<TItem>,
  id: string,
): z.ZodType<Page<TItem>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() }).meta({ id });
}
