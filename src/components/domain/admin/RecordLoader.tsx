import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useEditedRecord,
  type AdminResource,
  type RecordRequest,
} from '../../../hooks/useAdminRecords';
import { PendingDataScreen } from '../common/PendingDataScreen';

interface RecordLoaderProps<TRecord> {
  /** Names the screen until the record has loaded. */
  resource: AdminResource;
  requestRecord: RecordRequest<TRecord>;
  children: (record: TRecord) => ReactNode;
}

/** Loads the record that the route's `id` names, then renders its form. */
export function RecordLoader<TRecord>({
  resource,
  requestRecord,
  children,
}: RecordLoaderProps<TRecord>): ReactNode {
  const { t } = useTranslation();
  const source = useEditedRecord(useLocalSearchParams<{ id: string }>().id, requestRecord);
  return source.data ? (
    children(source.data)
  ) : (
    <PendingDataScreen title={t(`admin.${resource}.title`)} source={source} />
  );
}
