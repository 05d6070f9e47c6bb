import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  MAX_FLOOR,
  MAX_ROOM_CAPACITY,
  MAX_ROOM_ON_FLOOR,
  MAX_ROOM_RANGE_SIZE,
  MIN_ROOM_CAPACITY,
} from '../../../../server/src/rules/limits';
import { countRoomsInRange, listRoomNumbers } from '../../../../server/src/rules/roomRange';
import type { Hotel, RoomGender } from '../../../api/generated/api';
import { useCreateRoomRange } from '../../../hooks/useAdminRecords';
import { useAppForm } from '../../../hooks/useAppForm';
import { useFieldRules } from '../../../hooks/useFieldRules';
import { useHotelRooms } from '../../../hooks/useHousing';
import { FieldRow } from '../forms/FieldRow';
import { FormScreen } from '../forms/FormScreen';
import { FormTextField } from '../forms/FormTextField';
import { INTEGER_INPUT } from '../forms/inputPresets';
import { RoomRangePreview } from './RoomRangePreview';
import { RoomTypeFields } from './RoomTypeFields';

export function RoomRangeForm({ hotel }: { hotel: Hotel }): ReactNode {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const createRoomRange = useCreateRoomRange();
  const existingNumbers = new Set(useHotelRooms(hotel.id).data?.map((room) => room.number));
  const floorRule = rules.requireInteger(0, MAX_FLOOR);
  const roomRule = rules.requireInteger(0, MAX_ROOM_ON_FLOOR);
  const orderMessage = t('admin.roomRange.lastBeforeFirst');
  const rangeSchema = z
    .object({
      firstFloor: floorRule,
      lastFloor: floorRule,
      firstRoom: roomRule,
      lastRoom: roomRule,
    })
    .refine((range) => range.firstFloor <= range.lastFloor, {
      path: ['lastFloor'],
      message: orderMessage,
    })
    .refine((range) => range.firstRoom <= range.lastRoom, {
      path: ['lastRoom'],
      message: orderMessage,
    })
    .refine((range) => countRoomsInRange(range) <= MAX_ROOM_RANGE_SIZE, {
      path: ['lastRoom'],
      message: t('admin.roomRange.tooMany', { max: MAX_ROOM_RANGE_SIZE }),
    });
  const form = useAppForm({
    schema: rangeSchema.safeExtend({
      capacity: rules.requireInteger(MIN_ROOM_CAPACITY, MAX_ROOM_CAPACITY),
      gender: rules.requireChoice<RoomGender>(),
      isAccessible: z.boolean(),
    }),
    defaultValues: {
      firstFloor: '1',
      lastFloor: '',
      firstRoom: '01',
      lastRoom: '',
      capacity: '',
      gender: null,
      isAccessible: false,
    },
    onSubmit: (fields) => createRoomRange({ hotelId: hotel.id, ...fields }),
  });
  const range = rangeSchema.safeParse(useWatch({ control: form.control })).data;
  const newRoomCount = range
    ? listRoomNumbers(range).filter((number) => !existingNumbers.has(number)).length
    : 0;

  return (
    <FormScreen
      form={form}
      title={t('admin.roomRange.title')}
      subtitle={hotel.name}
      submitLabel={
        newRoomCount > 0 ? t('admin.roomRange.save', { count: newRoomCount }) : undefined
      }
    >
      <FieldRow>
        <FormTextField
          {...INTEGER_INPUT}
          form={form}
          name="firstFloor"
          nextField="lastFloor"
          label={t('admin.roomRange.firstFloor')}
        />
        <FormTextField
          {...INTEGER_INPUT}
          form={form}
          name="lastFloor"
          nextField="firstRoom"
          label={t('admin.roomRange.lastFloor')}
        />
      </FieldRow>
      <FieldRow>
        <FormTextField
          {...INTEGER_INPUT}
          form={form}
          name="firstRoom"
          nextField="lastRoom"
          label={t('admin.roomRange.firstRoom')}
          hint={t('admin.roomRange.onEachFloor')}
        />
        <FormTextField
          {...INTEGER_INPUT}
          form={form}
          name="lastRoom"
          nextField="capacity"
          label={t('admin.roomRange.lastRoom')}
          hint={t('admin.roomRange.onEachFloor')}
        />
      </FieldRow>
      <RoomTypeFields
        form={form}
        capacityName="capacity"
        genderName="gender"
        accessibleName="isAccessible"
      />
      {range && <RoomRangePreview range={range} newRoomCount={newRoomCount} />}
    </FormScreen>
  );
}
