import { z } from 'zod';
import { dateSchema } from '../../http/fieldSchemas.ts';
import { flightSchema } from '../flights/schemas.ts';

const dashboardFlightSchema = z
  .object({
    ...flightSchema.shape,
    expectedCount: z.int().describe("The greater of the flight's expectedCount and pilgrimCount"),
    pilgrimCount: z.int(),
    receivedCount: z.int(),
    housedCount: z.int(),
    awaitingRoomCount: z.int(),
    individualCount: z.int(),
    wheelchairCount: z.int(),
  })
  .meta({ id: 'DashboardFlight' });

/** The dashboard's figures that a phone cannot derive from its cached flights and pilgrims. */
export const dayInfoSchema = z
  .object({
    date: dateSchema,
    hijriDate: z.string().describe('Umm al-Qura date as YYYY-MM-DD'),
    guideCount: z.int(),
    openIssueCount: z.int().describe('Unresolved issues, whichever day they were reported'),
  })
  .meta({ id: 'DayInfo' });
export type DayInfo = z.output<typeof dayInfoSchema>;

export const dashboardSchema = z
  .object({
    ...dayInfoSchema.shape,
    flightCount: z.int(),
    expectedCount: z.int(),
    receivedCount: z.int().describe('Pilgrims at every status but expected'),
    housedCount: z.int(),
    awaitingRoomCount: z.int().describe('Pilgrims at status received'),
    individualCount: z.int(),
    flights: z.array(dashboardFlightSchema),
  })
  .meta({ id: 'Dashboard' });
export type Dashboard = z.output<typeof dashboardSchema>;

export const dashboardQuerySchema = z.object({
  date: dateSchema.optional().describe('Defaults to today in Asia/Riyadh'),
});
