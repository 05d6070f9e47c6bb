import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlanPilgrim } from '../../../api/generated/api';
import { isAssignableReason, type UnassignedReason } from '../../../domain/roomPlan';
import { joinLines } from '../../../i18n/useFormatters';
import { InlineAlert } from '../../ui/InlineAlert';
import type { StatusAppearance } from '../../ui/StatusIndicator';
import type { PlanSelection } from './ReassignSheet';

const MAX_INLINE_NAMES = 3;

const REASON_APPEARANCE: Record<UnassignedReason, StatusAppearance> = {
  noBed: { icon: 'bed-outline', tone: 'danger' },
  removed: { icon: 'remove-circle-outline', tone: 'warning' },
  notReceived: { icon: 'time-outline', tone: 'warning' },
  checkedOut: { icon: 'exit-outline', tone: 'warning' },
  alreadyHoused: { icon: 'checkmark-circle-outline', tone: 'neutral' },
};

interface UnassignedAlertProps {
  reason: UnassignedReason;
  pilgrims: PlanPilgrim[];
  onOpen: (selection: PlanSelection) => void;
}

/** Names the pilgrims whom a plan leaves out for `reason`; a longer list opens in a sheet. */
export function UnassignedAlert({ reason, pilgrims, onOpen }: UnassignedAlertProps): ReactNode {
  const { t } = useTranslation();
  if (pilgrims.length === 0) return null;

  const title = t(`housing.plan.unassigned.${reason}`, { count: pilgrims.length });
  const isAssignable = isAssignableReason(reason);
  const showsNames = pilgrims.length <= MAX_INLINE_NAMES;
  const openAction = {
    label: t(isAssignable ? 'housing.plan.review' : 'housing.plan.showNames'),
    onPress: () => onOpen({ title, pilgrims, isAssignable }),
  };
  return (
    <InlineAlert
      {...REASON_APPEARANCE[reason]}
      title={title}
      message={showsNames ? joinLines(...pilgrims.map((pilgrim) => pilgrim.fullName)) : undefined}
      action={isAssignable || !showsNames ? openAction : undefined}
    />
  );
}
