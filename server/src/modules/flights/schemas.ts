import { z } from 'zod';
import {
  dateSchema,
  idSchema,
  searchQuerySchema,
  timestampSchema,
} from '../../http/fieldSchemas.ts';
import { FLIGHT_STATUSES } from '../../rules/enums.ts';
import {
  AIRPORT_CODE_PATTERN,
  FLIGHT_CODE_PATTERN,
  normalizeFlightCode,
  normalizeIdentifier,
} from '../../rules/identifiers.ts';
import { MAX_FLIGHT_EXPECTED_COUNT } from '../../rules/limits.ts';

const flightStatusSchema = z.enum(FLIGHT_STATUSES).meta({ id: 'FlightStatus' });
const airportCodeSchema = z.string().overwrite(normalizeIdentifier).regex(AIRPORT_CODE_PATTERN);

export const flightSchema = z
  .object({
    id: idSchema,
    flightCode: z.string(),
    originIata: z.string(),
    arrivalIata: z.string(),
    scheduledArrival: z.date(),
    estimatedArrival: z.date().nullable(),
    arrivalAt: z.date().describe('estimatedArrival, or scheduledArrival without one'),
    status: flightStatusSchema,
    expectedCount: z.int(),
    lastSyncedAt: z.date().nullable(),
  })
  .meta({ id: 'Flight' });
export type Flight = z.output<typeof flightSchema>;

export const flightInputSchema = z
  .object({
    flightCode: z.string().overwrite(normalizeFlightCode).regex(FLIGHT_CODE_PATTERN),
    originIata: airportCodeSchema,
    arrivalIata: airportCodeSchema,
    scheduledArrival: timestampSchema,
    estimatedArrival: timestampSchema.nullish(),
    status: flightStatusSchema.optional(),
    expectedCount: z.int().min(0).max(MAX_FLIGHT_EXPECTED_COUNT).optional(),
  })
  .meta({ id: 'FlightInput' });
export type FlightInput = z.output<typeof flightInputSchema>;

export const flightPatchSchema = flightInputSchema.partial().meta({ id: 'FlightPatch' });

export const flightQuerySchema = searchQuerySchema.extend({
  fromDate: dateSchema.optional().describe('Only flights that arrive on or after this date'),
});
export type FlightQuery = z.output<typeof flightQuerySchema>;
