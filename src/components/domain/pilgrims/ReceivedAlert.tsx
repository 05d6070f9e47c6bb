import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Pilgrim } from '../../../api/generated/api';
import { useRelativeDates } from '../../../hooks/useRelativeDates';
import { useCurrentStaff } from '../../../hooks/useSession';
import { InlineAlert } from '../../ui/InlineAlert';

interface ReceivedAlertProps {
  pilgrim: Pilgrim;
  /** True once the user has pressed "Mark received" on this screen. */
  hasMarkedReceived: boolean;
}

/** Confirms the user's own receive, or warns that an earlier one stands. */
export function ReceivedAlert({ pilgrim, hasMarkedReceived }: ReceivedAlertProps): ReactNode {
  const { t } = useTranslation();
  const { formatRecentTime } = useRelativeDates();
  const staffId = useCurrentStaff()?.id;
  if (pilgrim.receivedAt === null) return null;
  const values = { time: formatRecentTime(pilgrim.receivedAt), staff: pilgrim.receivedByName };
  if (hasMarkedReceived && pilgrim.receivedBy === staffId) {
    return (
      <InlineAlert
        tone="success"
        icon="checkmark-circle"
        title={t('pilgrims.receivedAt', values)}
      />
    );
  }
  return <InlineAlert tone="warning" title={t('pilgrims.alreadyReceived', values)} />;
}
