import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../../../../server/src/rules/limits';
import type { PasswordChange } from '../../../api/generated/api';
import { useAppForm, type AppForm } from '../../../hooks/useAppForm';
import { useFieldRules } from '../../../hooks/useFieldRules';
import { useChangePassword } from '../../../hooks/useSession';
import { FormTextField } from '../forms/FormTextField';

type PasswordChangeForm = AppForm<PasswordChange, PasswordChange>;

export function usePasswordChangeForm(): PasswordChangeForm {
  const { t } = useTranslation();
  const rules = useFieldRules();
  return useAppForm({
    schema: z
      .object({
        currentPassword: z.string().min(1, t('errors.field.required')),
        newPassword: rules.newPassword,
      })
      .refine((values) => values.newPassword !== values.currentPassword, {
        path: ['newPassword'],
        message: t('auth.passwordUnchanged'),
      }),
    defaultValues: { currentPassword: '', newPassword: '' },
    fieldsByErrorCode: { INCORRECT_PASSWORD: 'currentPassword' },
    onSubmit: useChangePassword(),
  });
}

export function PasswordChangeFields({
  form,
  currentPasswordLabel,
}: {
  form: PasswordChangeForm;
  currentPasswordLabel: string;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        form={form}
        name="currentPassword"
        nextField="newPassword"
        label={currentPasswordLabel}
        contentKind="latin"
        secureTextEntry
        autoComplete="current-password"
      />
      <FormTextField
        form={form}
        name="newPassword"
        label={t('auth.newPassword')}
        hint={t('auth.passwordLength', { min: MIN_PASSWORD_LENGTH, max: MAX_PASSWORD_LENGTH })}
        contentKind="latin"
        secureTextEntry
        autoComplete="new-password"
        returnKeyType="done"
      />
    </>
  );
}
