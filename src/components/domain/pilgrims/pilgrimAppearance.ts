import type { PilgrimEventKind, PilgrimStatus } from '../../../api/generated/api';
import type { StatusAppearance } from '../../ui/StatusIndicator';

export const PILGRIM_STATUS_APPEARANCE: Record<PilgrimStatus, StatusAppearance> = {
  expected: { icon: 'time-outline', tone: 'neutral' },
  received: { icon: 'checkmark-circle', tone: 'success' },
  housed: { icon: 'bed', tone: 'primary' },
  checkedOut: { icon: 'exit-outline', tone: 'neutral' },
};

export const PILGRIM_EVENT_APPEARANCE: Record<PilgrimEventKind, StatusAppearance> = {
  received: PILGRIM_STATUS_APPEARANCE.received,
  receiveUndone: { icon: 'arrow-undo', tone: 'neutral' },
  checkedIn: PILGRIM_STATUS_APPEARANCE.housed,
  moved: { icon: 'swap-horizontal', tone: 'primary' },
  checkedOut: PILGRIM_STATUS_APPEARANCE.checkedOut,
  reactivated: { icon: 'bus-outline', tone: 'primary' },
  issueReported: { icon: 'alert-circle', tone: 'warning' },
  issueResolved: { icon: 'checkmark-done', tone: 'success' },
};
