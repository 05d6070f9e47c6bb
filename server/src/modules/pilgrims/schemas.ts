import countries from 'i18n-iso-countries';
import { z } from 'zod';
import {
  createOptionalTextSchema,
  dateSchema,
  idSchema,
  nameSchema,
  searchQuerySchema,
  shortTextSchema,
  storableStringSchema,
} from '../../http/fieldSchemas.ts';
import { GENDERS, PILGRIM_STATUSES } from '../../rules/enums.ts';
import {
  NATIONAL_ID_PATTERN,
  normalizeIdentifier,
  PASSPORT_NO_PATTERN,
} from '../../rules/identifiers.ts';
import { MAX_CARD_CODE_LENGTH, MAX_YEAR, MIN_YEAR } from '../../rules/limits.ts';
import { citySchema } from '../hotels/schemas.ts';

export const genderSchema = z.enum(GENDERS).meta({ id: 'Gender' });
const pilgrimStatusSchema = z.enum(PILGRIM_STATUSES).meta({ id: 'PilgrimStatus' });
export const identifierSchema = storableStringSchema.overwrite(normalizeIdentifier);
export const nationalitySchema = identifierSchema
  .length(2)
  .refine(
    (code) => countries.alpha2ToAlpha3(code) !== undefined,
    'Expected an ISO 3166-1 alpha-2 code',
  );

export const pilgrimSchema = z
  .object({
    id: idSchema,
    fullName: z.string(),
    nationalId: z.string().nullable(),
    passportNo: z.string().nullable(),
    cardCode: z.string().nullable(),
    nationality: z.string(),
    gender: genderSchema,
    birthYear: z.int().nullable(),
    needsWheelchair: z.boolean(),
    flightId: idSchema.nullable(),
    flightCode: z.string().nullable(),
    flightArrivalAt: z.date().nullable(),
    arrivalDate: dateSchema.nullable().describe('Set only for a pilgrim with no flight'),
    groupName: z.string().nullable(),
    isIndividual: z.boolean(),
    familyCode: z.string().nullable(),
    guideId: idSchema.nullable(),
    guideName: z.string().nullable(),
    guidePhone: z.string().nullable(),
    status: pilgrimStatusSchema,
    receivedAt: z.date().nullable(),
    receivedBy: idSchema.nullable(),
    receivedByName: z.string().nullable(),
    roomNumber: z.string().nullable(),
    hotelName: z.string().nullable(),
    hotelCity: z.union([citySchema, z.null()]),
    notes: z.string(),
    createdAt: z.date(),
  })
  .meta({ id: 'Pilgrim' });
export type Pilgrim = z.output<typeof pilgrimSchema>;

export const pilgrimListSchema = z
  .object({ items: z.array(pilgrimSchema) })
  .meta({ id: 'PilgrimList' });

export const pilgrimInputSchema = z
  .object({
    fullName: nameSchema,
    nationality: nationalitySchema,
    gender: genderSchema,
    passportNo: createOptionalTextSchema(identifierSchema.regex(PASSPORT_NO_PATTERN)),
    nationalId: createOptionalTextSchema(identifierSchema.regex(NATIONAL_ID_PATTERN)),
    cardCode: createOptionalTextSchema(identifierSchema.min(1).max(MAX_CARD_CODE_LENGTH)),
    flightId: idSchema.nullish(),
    arrivalDate: dateSchema.nullish(),
    groupName: createOptionalTextSchema(shortTextSchema),
    guideId: idSchema.nullish(),
    familyCode: createOptionalTextSchema(shortTextSchema),
    birthYear: z.int().min(MIN_YEAR).max(MAX_YEAR).nullish(),
    needsWheelchair: z.boolean().optional(),
  })
  .meta({
    id: 'PilgrimInput',
    description: 'Needs at least one of passportNo, nationalId and cardCode',
  });
export type PilgrimInput = z.output<typeof pilgrimInputSchema>;

export const pilgrimPatchSchema = pilgrimInputSchema.partial().meta({ id: 'PilgrimPatch' });

export const pilgrimQuerySchema = searchQuerySchema.extend({
  flightId: idSchema.optional(),
  status: pilgrimStatusSchema.optional(),
  groupName: nameSchema.optional(),
});
export type PilgrimQuery = z.output<typeof pilgrimQuerySchema>;
