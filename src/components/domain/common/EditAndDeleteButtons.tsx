import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRunAction } from '../../../hooks/useRunAction';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { IconButton } from '../../ui/IconButton';
import { useDisclosure } from '../../ui/useDisclosure';
import { navigateBack } from './navigation';

interface EditAndDeleteButtonsProps {
  deleteTitle: string;
  deleteMessage: string;
  onEdit: () => void;
  onDelete: () => Promise<unknown>;
}

/** Header actions of a detail screen. A confirmed delete leaves the screen. */
export function EditAndDeleteButtons({
  deleteTitle,
  deleteMessage,
  onEdit,
  onDelete,
}: EditAndDeleteButtonsProps): ReactNode {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const dialog = useDisclosure();

  async function deleteAndLeave(): Promise<void> {
    if (await runAction(onDelete, t('common.deleted'))) navigateBack();
  }

  return (
    <>
      <IconButton icon="create-outline" label={t('common.edit')} onPress={onEdit} />
      <IconButton icon="trash-outline" label={t('common.delete')} onPress={dialog.open} />
      {dialog.isOpen && (
        <ConfirmDialog
          title={deleteTitle}
          message={deleteMessage}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={deleteAndLeave}
          onClose={dialog.close}
        />
      )}
    </>
  );
}
