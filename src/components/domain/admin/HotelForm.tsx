import { router } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { City, Hotel } from '../../../api/generated/api';
import { useSaveHotel } from '../../../hooks/useAdminRecords';
import { useAppForm } from '../../../hooks/useAppForm';
import { useFieldRules } from '../../../hooks/useFieldRules';
import { SelectField } from '../../ui/SelectField';
import { navigateBack } from '../common/navigation';
import { FormField } from '../forms/FormField';
import { FormTextField } from '../forms/FormTextField';
import { AdminFormScreen } from './AdminFormScreen';
import { useEnumOptions } from './useEnumOptions';

export function HotelForm({ hotel }: { hotel?: Hotel }): ReactNode {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const { cities } = useEnumOptions();
  const saveHotel = useSaveHotel(hotel?.id);
  const savedIdRef = useRef('');
  const form = useAppForm({
    schema: z.object({ name: rules.requiredName, city: rules.requireChoice<City>() }),
    defaultValues: { name: hotel?.name ?? '', city: hotel?.city ?? null },
    async onSubmit(input, changes) {
      savedIdRef.current = (await saveHotel(input, changes)).id;
    },
  });

  function openNewHotelRooms(): void {
    router.replace(`/admin/hotels/${savedIdRef.current}`);
  }

  return (
    <AdminFormScreen
      resource="hotels"
      form={form}
      record={hotel}
      onSaved={hotel ? navigateBack : openNewHotelRooms}
      onDeleted={() => router.dismissTo('/admin/hotels')}
    >
      <FormTextField form={form} name="name" label={t('admin.name')} autoCapitalize="words" />
      <FormField form={form} name="city">
        {(field) => <SelectField {...field} label={t('housing.city')} options={cities} />}
      </FormField>
    </AdminFormScreen>
  );
}
