import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isRejectedOp, isWaitingOp, type PendingOp } from '../../../domain/pendingOps';
import { useRelativeDates } from '../../../hooks/useRelativeDates';
import { joinLines, useFormatters } from '../../../i18n/useFormatters';
import { AppButton, type ButtonAction } from '../../ui/AppButton';
import { ListItem } from '../../ui/ListItem';
import { useDescribeOp } from './useDescribeOp';
import { useDescribeRejection } from './useDescribeRejection';

interface PendingOpItemProps {
  op: PendingOp;
  showsOwner: boolean;
  action: ButtonAction;
}

export function PendingOpItem({ op, showsOwner, action }: PendingOpItemProps): ReactNode {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const { formatRecentTime } = useRelativeDates();
  const describeRejection = useDescribeRejection();
  const describeOp = useDescribeOp();
  const lines = [
    op.kind === 'reportIssue' && op.payload.note,
    isRejectedOp(op) && describeRejection(op),
    joinDetails(
      showsOwner && op.staffName,
      formatRecentTime(op.createdAt),
      isWaitingOp(op) && t('offline.attemptCount', { count: op.attempts }),
    ),
  ];
  return (
    <ListItem
      title={describeOp(op)}
      subtitle={joinLines(...lines)}
      // The key resets the button's busy state when the list recycles this row.
      trailing={<AppButton key={op.id} {...action} variant="secondary" isCompact />}
    />
  );
}
