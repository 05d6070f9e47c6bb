import { z } from 'zod';
import { idSchema, searchQuerySchema } from '../../http/fieldSchemas.ts';
import { ROOM_GENDERS } from '../../rules/enums.ts';
import {
  MAX_FLOOR,
  MAX_ROOM_CAPACITY,
  MAX_ROOM_NUMBER_LENGTH,
  MAX_ROOM_ON_FLOOR,
  MAX_ROOM_RANGE_SIZE,
  MIN_ROOM_CAPACITY,
} from '../../rules/limits.ts';
import { countRoomsInRange } from '../../rules/roomRange.ts';
import { genderSchema, identifierSchema } from '../pilgrims/schemas.ts';

const roomGenderSchema = z.enum(ROOM_GENDERS).meta({ id: 'RoomGender' });

const occupantSchema = z
  .object({
    stayId: idSchema,
    pilgrimId: idSchema,
    fullName: z.string(),
    gender: genderSchema,
    groupName: z.string().nullable(),
    familyCode: z.string().nullable(),
    needsWheelchair: z.boolean(),
  })
  .meta({ id: 'Occupant' });

export const roomSchema = z
  .object({
    id: idSchema,
    hotelId: idSchema,
    number: z.string(),
    capacity: z.int(),
    gender: roomGenderSchema,
    isAccessible: z.boolean(),
    freeBedCount: z.int(),
    occupants: z.array(occupantSchema),
  })
  .meta({ id: 'Room' });
export type Room = z.output<typeof roomSchema>;

export const roomInputSchema = z
  .object({
    hotelId: idSchema,
    number: identifierSchema.min(1).max(MAX_ROOM_NUMBER_LENGTH),
    capacity: z.int().min(MIN_ROOM_CAPACITY).max(MAX_ROOM_CAPACITY),
    gender: roomGenderSchema,
    isAccessible: z.boolean().optional(),
  })
  .meta({ id: 'RoomInput' });
export type RoomInput = z.output<typeof roomInputSchema>;

export const roomPatchSchema = roomInputSchema.partial().meta({ id: 'RoomPatch' });

export const roomQuerySchema = searchQuerySchema.extend({ hotelId: idSchema.optional() });
export type RoomQuery = z.output<typeof roomQuerySchema>;

const floorSchema = z.int().min(0).max(MAX_FLOOR);
const roomOnFloorSchema = z.int().min(0).max(MAX_ROOM_ON_FLOOR);

export const roomRangeInputSchema = roomInputSchema
  .omit({ number: true })
  .extend({
    firstFloor: floorSchema,
    lastFloor: floorSchema,
    firstRoom: roomOnFloorSchema,
    lastRoom: roomOnFloorSchema,
  })
  .refine(
    (range) => countRoomsInRange(range) > 0,
    'Expected firstFloor <= lastFloor and firstRoom <= lastRoom',
  )
  .refine(
    (range) => countRoomsInRange(range) <= MAX_ROOM_RANGE_SIZE,
    `Expected at most ${MAX_ROOM_RANGE_SIZE} rooms`,
  )
  .meta({ id: 'RoomRangeInput' });
export type RoomRangeInput = z.output<typeof roomRangeInputSchema>;

export const roomRangeResultSchema = z
  .object({
    createdCount: z.int(),
    skippedCount: z.int().describe('Numbers that the hotel already had'),
  })
  .meta({ id: 'RoomRangeResult' });
export type RoomRangeResult = z.output<typeof roomRangeResultSchema>;
