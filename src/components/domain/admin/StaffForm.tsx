import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ROLES } from '../../../../server/src/rules/enums';
import { normalizeText } from '../../../../server/src/rules/text';
import type { Staff } from '../../../api/generated/api';
import { useAppForm } from '../../../hooks/useAppForm';
import { useFieldRules } from '../../../hooks/useFieldRules';
import { useCreateStaff, useUpdateStaff } from '../../../hooks/useStaff';
import { AppButton } from '../../ui/AppButton';
import { SelectField } from '../../ui/SelectField';
import { useTeamOptions } from '../common/recordOptions';
import { FormField } from '../forms/FormField';
import { FormTextField } from '../forms/FormTextField';
import { RecordField } from '../forms/RecordField';
import { SwitchField } from '../forms/SwitchField';
import { AdminFormScreen } from './AdminFormScreen';
import { useEnumOptions } from './useEnumOptions';
import { useTemporaryPasswordProps } from './useTemporaryPasswordProps';

export function StaffForm({ member }: { member?: Staff }): ReactNode {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const { roles } = useEnumOptions();
  const passwordFieldProps = useTemporaryPasswordProps();
  const createStaff = useCreateStaff();
  const updateStaff = useUpdateStaff();
  const form = useAppForm({
    schema: z.object({
      name: rules.requiredName,
      email: rules.requiredName.overwrite(normalizeText).check(z.email(t('errors.field.email'))),
      password: member ? z.string() : rules.newPassword,
      role: z.enum(ROLES),
      teamId: rules.optionalRecordId,
      active: z.boolean(),
    }),
    defaultValues: {
      name: member?.name ?? '',
      email: member?.email ?? '',
      password: '',
      role: member?.role ?? 'supervisor',
      teamId:
        member?.teamId && member.teamName ? { value: member.teamId, label: member.teamName } : null,
      active: member?.active ?? true,
    },
    fieldsByErrorCode: { DUPLICATE_EMAIL: 'email' },
    onSubmit: (input, changes) =>
      member ? updateStaff({ id: member.id, ...changes }) : createStaff(input),
  });
  return (
    <AdminFormScreen resource="staff" form={form} record={member}>
      <FormTextField
        form={form}
        name="name"
        nextField="email"
        label={t('admin.name')}
        autoCapitalize="words"
      />
      <FormTextField
        form={form}
        name="email"
        nextField={member ? undefined : 'password'}
        label={t('auth.email')}
        contentKind="latin"
        inputMode="email"
        autoComplete="off"
      />
      {!member && <FormTextField {...passwordFieldProps} form={form} name="password" />}
      <FormField form={form} name="role">
        {(field) => <SelectField {...field} label={t('admin.staff.role')} options={roles} />}
      </FormField>
      <FormField form={form} name="teamId">
        {(field) => (
          <RecordField
            {...field}
            label={t('admin.staff.team')}
            placeholder={t('admin.staff.noTeam')}
            useOptions={useTeamOptions}
            onClear={() => field.onChange(null)}
          />
        )}
      </FormField>
      {member && (
        <>
          <FormField form={form} name="active">
            {(field) => (
              <SwitchField
                {...field}
                label={t('admin.staff.active')}
                description={t('admin.staff.activeHint')}
              />
            )}
          </FormField>
          <AppButton
            variant="secondary"
            icon="key-outline"
            label={t('admin.staff.resetPassword')}
            onPress={() => router.navigate(`/admin/staff/${member.id}/reset-password`)}
          />
        </>
      )}
    </AdminFormScreen>
  );
}
