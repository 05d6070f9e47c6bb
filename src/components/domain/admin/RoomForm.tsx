import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  MAX_ROOM_CAPACITY,
  MAX_ROOM_NUMBER_LENGTH,
  MIN_ROOM_CAPACITY,
} from '../../../../server/src/rules/limits';
import type { Room, RoomGender } from '../../../api/generated/api';
import { useSaveRoom } from '../../../hooks/useAdminRecords';
import { useAppForm } from '../../../hooks/useAppForm';
import { useFieldRules } from '../../../hooks/useFieldRules';
import { FormTextField } from '../forms/FormTextField';
import { CODE_INPUT } from '../forms/inputPresets';
import { AdminFormScreen } from './AdminFormScreen';
import { RoomTypeFields } from './RoomTypeFields';

export function RoomForm({ hotelId, room }: { hotelId: string; room?: Room }): ReactNode {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const saveRoom = useSaveRoom(room?.id);
  const form = useAppForm({
    schema: z.object({
      number: rules.requiredName.max(
        MAX_ROOM_NUMBER_LENGTH,
        t('errors.field.tooLong', { max: MAX_ROOM_NUMBER_LENGTH }),
      ),
      capacity: rules.requireInteger(MIN_ROOM_CAPACITY, MAX_ROOM_CAPACITY),
      gender: rules.requireChoice<RoomGender>(),
      isAccessible: z.boolean(),
    }),
    defaultValues: {
      number: room?.number ?? '',
      capacity: String(room?.capacity ?? ''),
      gender: room?.gender ?? null,
      isAccessible: room?.isAccessible ?? false,
    },
    fieldsByErrorCode: { DUPLICATE_ROOM: 'number' },
    onSubmit: (fields, changes) => saveRoom({ hotelId, ...fields }, changes),
  });
  return (
    <AdminFormScreen
      resource="rooms"
      form={form}
      record={room && { id: room.id, name: t('housing.roomTitle', { number: room.number }) }}
    >
      <FormTextField
        {...CODE_INPUT}
        form={form}
        name="number"
        nextField="capacity"
        label={t('housing.roomNumber')}
      />
      <RoomTypeFields
        form={form}
        capacityName="capacity"
        genderName="gender"
        accessibleName="isAccessible"
      />
    </AdminFormScreen>
  );
}
