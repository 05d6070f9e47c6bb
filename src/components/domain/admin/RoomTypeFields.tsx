import type { ReactNode } from 'react';
import { useController, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { RoomGender } from '../../../api/generated/api';
import type { AppForm } from '../../../hooks/useAppForm';
import { SegmentedField } from '../../ui/SegmentedField';
import { FormTextField } from '../forms/FormTextField';
import { INTEGER_INPUT } from '../forms/inputPresets';
import { SwitchField } from '../forms/SwitchField';
import { useEnumOptions } from './useEnumOptions';

interface RoomTypeFieldsProps<TValues extends FieldValues, TOutput> {
  form: AppForm<TValues, TOutput>;
  capacityName: FieldPathByValue<TValues, string>;
  genderName: FieldPathByValue<TValues, RoomGender | null>;
  accessibleName: FieldPathByValue<TValues, boolean>;
}

/** The fields that one room and a range of rooms have in common. */
export function RoomTypeFields<TValues extends FieldValues, TOutput>({
  form,
  capacityName,
  genderName,
  accessibleName,
}: RoomTypeFieldsProps<TValues, TOutput>): ReactNode {
  const { t } = useTranslation();
  const { roomGenders } = useEnumOptions();
  const gender = useController({ control: form.control, name: genderName });
  const accessible = useController({ control: form.control, name: accessibleName });
  return (
    <>
      <FormTextField
        {...INTEGER_INPUT}
        form={form}
        name={capacityName}
        label={t('admin.rooms.capacity')}
      />
      <SegmentedField<RoomGender>
        label={t('admin.rooms.gender')}
        options={roomGenders}
        value={gender.field.value}
        onChange={gender.field.onChange}
        error={gender.fieldState.error?.message}
      />
      <SwitchField
        label={t('admin.rooms.isAccessible')}
        value={accessible.field.value}
        onChange={accessible.field.onChange}
      />
    </>
  );
}
