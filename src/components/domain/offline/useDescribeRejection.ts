import { useTranslation } from 'react-i18next';
import { TASK_STATUSES } from '../../../../server/src/rules/enums';
import type { RejectedOp } from '../../../domain/pendingOps';
import { useErrorMessages } from '../../../hooks/useErrorMessages';

/** Returns a function that says why the server rejected an op. */
export function useDescribeRejection(): (op: RejectedOp) => string {
  const { t } = useTranslation();
  const { describeErrorCode } = useErrorMessages();
  return ({ outcome: { code, details } }) => {
    const serverStatus = TASK_STATUSES.find((status) => status === details.fromStatus);
    return serverStatus
      ? t('offline.taskStatusChanged', { status: t(`tasks.status.${serverStatus}`) })
      : describeErrorCode(code, details);
  };
}
