import type { PropsWithChildren, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDeleteRecord, type AdminResource } from '../../../hooks/useAdminRecords';
import type { AppForm } from '../../../hooks/useAppForm';
import { navigateBack } from '../common/navigation';
import { FormScreen } from '../forms/FormScreen';

interface AdminFormScreenProps<TValues extends FieldValues, TOutput> extends PropsWithChildren {
  resource: AdminResource;
  form: AppForm<TValues, TOutput>;
  /** The record being edited; undefined while adding one. */
  record: { id: string; name: string } | undefined;
  onSaved?: () => void;
  onDeleted?: () => void;
}

/** The add or edit form of one resource. A stored record can also be deleted from it. */
export function AdminFormScreen<TValues extends FieldValues, TOutput>({
  resource,
  record,
  onDeleted = navigateBack,
  ...formProps
}: AdminFormScreenProps<TValues, TOutput>): ReactNode {
  const { t } = useTranslation();
  const deleteRecord = useDeleteRecord(resource);
  return (
    <FormScreen
      {...formProps}
      title={t(`admin.${resource}.${record ? 'edit' : 'add'}`)}
      subtitle={record?.name}
      deletion={
        record && {
          title: t('admin.deleteTitle', { name: record.name }),
          message: t(`admin.${resource}.deleteMessage`),
          deleteRecord: () => deleteRecord(record.id),
          onDeleted,
        }
      }
    />
  );
}
