import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Pilgrim } from '../../../api/generated/api';
import { SectionTitle } from '../../ui/SectionTitle';
import { SegmentedField } from '../../ui/SegmentedField';
import { SelectField } from '../../ui/SelectField';
import { useFlightOptions, useGuideOptions } from '../common/recordOptions';
import { DateTimeField } from '../forms/DateTimeField';
import { FormField } from '../forms/FormField';
import { FormTextField } from '../forms/FormTextField';
import { CODE_INPUT, INTEGER_INPUT } from '../forms/inputPresets';
import { RecordField } from '../forms/RecordField';
import { SwitchField } from '../forms/SwitchField';
import { AdminFormScreen } from './AdminFormScreen';
import { useEnumOptions } from './useEnumOptions';
import { usePilgrimForm } from './usePilgrimForm';

export function PilgrimForm({ pilgrim }: { pilgrim?: Pilgrim }): ReactNode {
  const { t } = useTranslation();
  const { genders, nationalities } = useEnumOptions();
  const form = usePilgrimForm(pilgrim);
  const flight = useWatch({ control: form.control, name: 'flight' });
  return (
    <AdminFormScreen
      resource="pilgrims"
      form={form}
      record={pilgrim && { id: pilgrim.id, name: pilgrim.fullName }}
    >
      <FormTextField
        form={form}
        name="fullName"
        label={t('pilgrims.field.fullName')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormField form={form} name="gender">
        {(field) => (
          <SegmentedField {...field} label={t('pilgrims.field.gender')} options={genders} />
        )}
      </FormField>
      <FormField form={form} name="nationality">
        {(field) => (
          <SelectField {...field} label={t('pilgrims.field.nationality')} options={nationalities} />
        )}
      </FormField>
      <FormTextField
        {...INTEGER_INPUT}
        form={form}
        name="birthYear"
        label={t('pilgrims.field.birthYear')}
      />
      <FormField form={form} name="needsWheelchair">
        {(field) => <SwitchField {...field} label={t('pilgrims.field.needsWheelchair')} />}
      </FormField>

      <SectionTitle title={t('admin.pilgrims.documents')} />
      <FormTextField
        {...CODE_INPUT}
        form={form}
        name="passportNo"
        nextField="nationalId"
        label={t('pilgrims.field.passportNo')}
      />
      <FormTextField
        {...INTEGER_INPUT}
        form={form}
        name="nationalId"
        nextField="cardCode"
        label={t('pilgrims.field.nationalId')}
      />
      <FormTextField
        {...CODE_INPUT}
        form={form}
        name="cardCode"
        label={t('pilgrims.field.cardCode')}
      />

      <SectionTitle title={t('admin.pilgrims.trip')} />
      <FormField form={form} name="flight">
        {(field) => (
          <RecordField
            {...field}
            label={t('pilgrims.field.flight')}
            placeholder={t('pilgrims.noFlight')}
            useOptions={useFlightOptions}
            onClear={() => field.onChange(null)}
          />
        )}
      </FormField>
      {!flight && (
        <FormField form={form} name="arrivalDate">
          {(field) => (
            <DateTimeField
              {...field}
              mode="date"
              label={t('pilgrims.field.arrivalDate')}
              placeholder={t('common.today')}
            />
          )}
        </FormField>
      )}
      <FormTextField
        form={form}
        name="groupName"
        nextField="familyCode"
        label={t('pilgrims.field.groupName')}
        hint={t('admin.pilgrims.groupHint')}
      />
      <FormTextField
        form={form}
        name="familyCode"
        label={t('pilgrims.field.familyCode')}
        hint={t('admin.pilgrims.familyHint')}
        autoCorrect={false}
      />
      <FormField form={form} name="guide">
        {(field) => (
          <RecordField
            {...field}
            label={t('pilgrims.field.guide')}
            placeholder={t('pilgrims.noGuide')}
            useOptions={useGuideOptions}
            onClear={() => field.onChange(null)}
          />
        )}
      </FormField>
    </AdminFormScreen>
  );
}
