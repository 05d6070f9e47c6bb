import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePendingOps } from '../../../hooks/usePendingOps';
import { WaitingChangesLink } from './WaitingChangesLink';

const PATHS_THAT_LIST_REJECTED_OPS = ['/waiting-changes', '/notifications'];

/** The screen confirmed these changes when they were queued, so their rejection stays in view until dismissed. */
export function RejectedOpsBanner(): ReactNode {
  const { t } = useTranslation();
  const count = usePendingOps().rejectedOps.length;
  const pathname = usePathname();
  if (count === 0 || PATHS_THAT_LIST_REJECTED_OPS.includes(pathname)) return null;
  return <WaitingChangesLink tone="danger" title={t('offline.rejectedCount', { count })} />;
}
