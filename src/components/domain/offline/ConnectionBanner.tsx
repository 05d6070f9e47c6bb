import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionError } from '../../../api/errors';
import type { DataSource } from '../../../hooks/useApiQuery';
import { useAppServices } from '../../../hooks/useAppServices';
import { useConnection } from '../../../hooks/useConnection';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { usePendingOps } from '../../../hooks/usePendingOps';
import { joinLines } from '../../../i18n/useFormatters';
import { InlineAlert } from '../../ui/InlineAlert';
import { useDataAge } from './useDataAge';
import { WaitingChangesLink } from './WaitingChangesLink';

/** Says that the phone is offline or that a refresh failed, what is waiting, and how old `source` is. */
export function ConnectionBanner({ source }: { source?: DataSource<unknown> }): ReactNode {
  const { t } = useTranslation();
  const { queryClient, sync } = useAppServices();
  const { describeError } = useErrorMessages();
  const status = useConnection((connection) => connection.status);
  const { waitingOps } = usePendingOps();

  const count = waitingOps.length;
  const offlineText = count > 0 ? t('offline.offlineWaiting', { count }) : undefined;
  const dataAge = useDataAge(source);
  const retryAction = {
    label: t('common.retry'),
    onPress: () =>
      Promise.all([sync.synchronize(), queryClient.refetchQueries({ type: 'active' })]),
  };

  if (status === 'timeout') {
    const message = joinLines(offlineText, dataAge);
    return (
      <InlineAlert
        tone="danger"
        icon="alert-circle-outline"
        title={t('offline.serverNotAnswering')}
        message={message}
        action={retryAction}
      />
    );
  }
  if (status === 'offline') {
    return (
      <WaitingChangesLink
        tone="warning"
        icon="cloud-offline-outline"
        title={offlineText ?? t('offline.offline')}
        message={dataAge}
      />
    );
  }
  if (dataAge && source?.error && !(source.error instanceof ConnectionError)) {
    return (
      <InlineAlert
        tone="danger"
        title={describeError(source.error)}
        message={dataAge}
        action={retryAction}
      />
    );
  }
  // An op on its first attempt is normally sent within moments, and needs no banner.
  if (waitingOps.some((op) => op.attempts > 0)) {
    return (
      <WaitingChangesLink
        tone="warning"
        icon="cloud-upload-outline"
        title={t('offline.changesWaiting', { count })}
      />
    );
  }
  return null;
}
