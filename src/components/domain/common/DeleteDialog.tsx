import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRunAction } from '../../../hooks/useRunAction';
import { ConfirmDialog } from '../../ui/ConfirmDialog';

export interface RecordDeletion {
  /** The confirmation's question and explanation. */
  title: string;
  message: string;
  deleteRecord: () => Promise<unknown>;
  onDeleted: () => void;
}

/** Deletes a record after a confirmation, and toasts the result or the reason for a refusal. */
export function DeleteDialog({
  deleteRecord,
  onDeleted,
  ...dialogProps
}: RecordDeletion & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const runAction = useRunAction();

  async function confirmDeletion(): Promise<void> {
    if (await runAction(deleteRecord, t('common.deleted'))) onDeleted();
  }

  return (
    <ConfirmDialog
      {...dialogProps}
      confirmLabel={t('common.delete')}
      isDestructive
      onConfirm={confirmDeletion}
    />
  );
}
