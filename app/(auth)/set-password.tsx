import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  PasswordChangeFields,
  usePasswordChangeForm,
} from '../../src/components/domain/auth/PasswordChangeFields';
import { AppButton } from '../../src/components/ui/AppButton';
import { InlineAlert } from '../../src/components/ui/InlineAlert';
import { ScreenHeader } from '../../src/components/ui/ScreenHeader';
import { ScreenLayout } from '../../src/components/ui/ScreenLayout';
import { useAppServices } from '../../src/hooks/useAppServices';

export default function SetPasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const { session } = useAppServices();
  const form = usePasswordChangeForm();
  return (
    <ScreenLayout
      header={<ScreenHeader title={t('auth.setPasswordTitle')} />}
      footer={
        <>
          {!!form.errorMessage && <InlineAlert tone="danger" title={form.errorMessage} />}
          <AppButton label={t('auth.savePassword')} onPress={form.submit} />
          <AppButton
            variant="secondary"
            isCompact
            label={t('settings.signOut')}
            onPress={session.signOut}
          />
        </>
      }
    >
      <InlineAlert tone="primary" icon="key-outline" title={t('auth.setPasswordMessage')} />
      <PasswordChangeFields form={form} currentPasswordLabel={t('auth.temporaryPassword')} />
    </ScreenLayout>
  );
}
