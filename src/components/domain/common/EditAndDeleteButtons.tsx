import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/IconButton';
import { useDisclosure } from '../../ui/useDisclosure';
import { DeleteDialog } from './DeleteDialog';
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
  const dialog = useDisclosure();
  return (
    <>
      <IconButton icon="create-outline" label={t('common.edit')} onPress={onEdit} />
      <IconButton icon="trash-outline" label={t('common.delete')} onPress={dialog.open} />
      {dialog.isOpen && (
        <DeleteDialog
          title={deleteTitle}
          message={deleteMessage}
          deleteRecord={onDelete}
          onDeleted={navigateBack}
          onClose={dialog.close}
        />
      )}
    </>
  );
}
