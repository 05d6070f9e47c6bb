import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { AppButton } from '../../ui/AppButton';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { InlineAlert } from '../../ui/InlineAlert';
import { useDisclosure } from '../../ui/useDisclosure';

export interface RecordDeletion {
  /** The confirmation's question and explanation. */
  title: string;
  message: string;
  deleteRecord: () => Promise<unknown>;
  onDeleted: () => void;
}

/** Deletes after a confirmation. The reason for a refusal stays on screen. */
export function DeleteRecordButton({
  title,
  message,
  deleteRecord,
  onDeleted,
}: RecordDeletion): ReactNode {
  const { t } = useTranslation();
  const { describeError } = useErrorMessages();
  const dialog = useDisclosure();
  const [refusal, setRefusal] = useState<unknown>(null);
  return (
    <>
      {refusal !== null && <InlineAlert tone="danger" title={describeError(refusal)} />}
      <AppButton
        variant="danger"
        icon="trash-outline"
        label={t('common.delete')}
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <ConfirmDialog
          title={title}
          message={message}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={() => deleteRecord().then(onDeleted, setRefusal)}
          onClose={dialog.close}
        />
      )}
    </>
  );
}
