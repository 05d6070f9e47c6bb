import type { FlightStatus } from '../../../api/generated/api';
import type { StatusAppearance } from '../../ui/StatusIndicator';

export const FLIGHT_STATUS_APPEARANCE: Record<FlightStatus, StatusAppearance> = {
  scheduled: { icon: 'time-outline', tone: 'neutral' },
  active: { icon: 'navigate', tone: 'primary' },
  landed: { icon: 'checkmark-circle', tone: 'success' },
  cancelled: { icon: 'close-circle', tone: 'danger' },
  diverted: { icon: 'git-branch-outline', tone: 'warning' },
};
