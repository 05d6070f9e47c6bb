import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { PHONE_NUMBER_PATTERN } from '../../../../server/src/rules/identifiers';
import { getDayRange, getOperationalDate } from '../../../../server/src/rules/operationalDay';
import type { Guide } from '../../../api/generated/api';
import { useSaveGuide } from '../../../hooks/useAdminRecords';
import { useAppForm } from '../../../hooks/useAppForm';
import { useFieldRules } from '../../../hooks/useFieldRules';
import { DateTimeField } from '../forms/DateTimeField';
import { FormField } from '../forms/FormField';
import { FormTextField } from '../forms/FormTextField';
import { AdminFormScreen } from './AdminFormScreen';

export function GuideForm({ guide }: { guide?: Guide }): ReactNode {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const saveGuide = useSaveGuide(guide?.id);
  const form = useAppForm({
    schema: z.object({
      name: rules.requiredName,
      phone: rules.allowEmpty(
        z.string().regex(PHONE_NUMBER_PATTERN, t('admin.guides.phoneFormat')),
      ),
      onDutyDate: rules.requireChoice<Date>().transform(getOperationalDate),
    }),
    defaultValues: {
      name: guide?.name ?? '',
      phone: guide?.phone ?? '',
      onDutyDate: guide ? getDayRange(guide.onDutyDate).start : null,
    },
    onSubmit: (input, changes) => saveGuide(input, changes),
  });
  return (
    <AdminFormScreen resource="guides" form={form} record={guide}>
      <FormTextField
        form={form}
        name="name"
        nextField="phone"
        label={t('admin.name')}
        autoCapitalize="words"
      />
      <FormTextField
        form={form}
        name="phone"
        label={t('admin.guides.phone')}
        contentKind="code"
        inputMode="tel"
      />
      <FormField form={form} name="onDutyDate">
        {(field) => <DateTimeField {...field} mode="date" label={t('admin.guides.onDutyDate')} />}
      </FormField>
    </AdminFormScreen>
  );
}
