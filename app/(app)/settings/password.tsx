import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  PasswordChangeFields,
  usePasswordChangeForm,
} from '../../../src/components/domain/auth/PasswordChangeFields';
import { FormScreen } from '../../../src/components/domain/forms/FormScreen';

export default function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const form = usePasswordChangeForm();
  return (
    <FormScreen
      form={form}
      title={t('auth.changePassword')}
      submitLabel={t('auth.savePassword')}
      successMessage={t('auth.passwordChanged')}
    >
      <PasswordChangeFields form={form} currentPasswordLabel={t('auth.currentPassword')} />
    </FormScreen>
  );
}
