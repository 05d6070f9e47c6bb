import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionError, hasErrorCode } from '../../../api/errors';
import type { DataSource } from '../../../hooks/useApiQuery';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { EmptyPlaceholder } from '../../ui/EmptyPlaceholder';
import { SkeletonList } from '../../ui/SkeletonList';

/** Stands in for data that has not loaded: a skeleton, or the failure with Retry. */
export function PendingDataPlaceholder({ source }: { source: DataSource<unknown> }): ReactNode {
  const { t } = useTranslation();
  const { describeError } = useErrorMessages();
  const { error, refetch } = source;
  if (!error) return <SkeletonList />;
  if (hasErrorCode(error, 'NOT_FOUND')) {
    return (
      <EmptyPlaceholder
        icon="trash-outline"
        tone="neutral"
        title={t('errors.recordGone')}
        message={t('errors.recordGoneHint')}
      />
    );
  }
  const retryAction = { label: t('common.retry'), onPress: refetch };
  if (error instanceof ConnectionError) {
    return (
      <EmptyPlaceholder
        icon="cloud-offline-outline"
        tone="warning"
        title={t('errors.connectionNeeded')}
        message={t('errors.connectionNeededHint')}
        action={retryAction}
      />
    );
  }
  return (
    <EmptyPlaceholder
      icon="alert-circle-outline"
      tone="danger"
      title={t('errors.loadFailed')}
      message={describeError(error)}
      action={retryAction}
    />
  );
}
