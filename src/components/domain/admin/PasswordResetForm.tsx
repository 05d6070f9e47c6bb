import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Staff } from '../../../api/generated/api';
import { useAppForm } from '../../../hooks/useAppForm';
import { useFieldRules } from '../../../hooks/useFieldRules';
import { useUpdateStaff } from '../../../hooks/useStaff';
import { InlineAlert } from '../../ui/InlineAlert';
import { FormScreen } from '../forms/FormScreen';
import { FormTextField } from '../forms/FormTextField';
import { useTemporaryPasswordProps } from './useTemporaryPasswordProps';

export function PasswordResetForm({ member }: { member: Staff }): ReactNode {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const passwordFieldProps = useTemporaryPasswordProps();
  const updateStaff = useUpdateStaff();
  const form = useAppForm({
    schema: z.object({ password: rules.newPassword }),
    defaultValues: { password: '' },
    onSubmit: ({ password }) => updateStaff({ id: member.id, password }),
  });
  return (
    <FormScreen
      form={form}
      title={t('admin.staff.resetPassword')}
      subtitle={member.name}
      submitLabel={t('admin.staff.resetPassword')}
      successMessage={t('admin.staff.passwordReset')}
    >
      <InlineAlert tone="warning" title={t('admin.staff.resetWarning', { name: member.name })} />
      <FormTextField {...passwordFieldProps} form={form} name="password" />
    </FormScreen>
  );
}
