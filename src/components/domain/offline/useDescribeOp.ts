import { useTranslation } from 'react-i18next';
import type { PendingOp } from '../../../domain/pendingOps';

/** Returns a function that says what an op does, such as "Mark Nur Hayati received". */
export function useDescribeOp(): (op: PendingOp) => string {
  const { t } = useTranslation();
  return (op) =>
    op.kind === 'changeTaskStatus'
      ? t('offline.op.changeTaskStatus', {
          name: op.recordLabel,
          status: t(`tasks.status.${op.payload.status}`),
        })
      : t(`offline.op.${op.kind}`, { name: op.recordLabel });
}
