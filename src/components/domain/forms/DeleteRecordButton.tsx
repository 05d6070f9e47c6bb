import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../ui/AppButton';
import { useDisclosure } from '../../ui/useDisclosure';
import { DeleteDialog, type RecordDeletion } from '../common/DeleteDialog';

export function DeleteRecordButton(deletion: RecordDeletion): ReactNode {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  return (
    <>
      <AppButton
        variant="danger"
        icon="trash-outline"
        label={t('common.delete')}
        onPress={dialog.open}
      />
      {dialog.isOpen && <DeleteDialog {...deletion} onClose={dialog.close} />}
    </>
  );
}
