import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppServices } from '../../../hooks/useAppServices';
import { usePendingOps } from '../../../hooks/usePendingOps';
import { AppButton } from '../../ui/AppButton';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { useDisclosure } from '../../ui/useDisclosure';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const { session } = useAppServices();
  const count = usePendingOps().waitingOps.length;
  const dialog = useDisclosure();
  return (
    <>
      <AppButton
        variant="danger"
        icon="log-out-outline"
        label={t('settings.signOut')}
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <ConfirmDialog
          title={count > 0 ? t('settings.unsentTitle', { count }) : t('settings.signOutTitle')}
          message={t(count > 0 ? 'settings.unsentMessage' : 'settings.signOutMessage')}
          confirmLabel={t('settings.signOut')}
          isDestructive
          onConfirm={session.signOut}
          onClose={dialog.close}
        />
      )}
    </>
  );
}
