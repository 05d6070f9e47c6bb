import { useTranslation } from 'react-i18next';
import type { PendingOp } from '../../../domain/pendingOps';

/** Returns a function that says what an op does, such as "Mark Nur Hayati received". */
export function useDescribeOp(): (op: PendingOp) => string {
  const { t } = useTranslation();
  return (op) => t(`offline.op.${op.kind}`, { name: op.recordLabel });
}
