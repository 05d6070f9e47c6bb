import type { TaskStatus } from '../../../api/generated/api';
import type { StatusAppearance } from '../../ui/StatusIndicator';

export const TASK_STATUS_APPEARANCE: Record<TaskStatus, StatusAppearance> = {
  pending: { icon: 'ellipse-outline', tone: 'neutral' },
  inProgress: { icon: 'play-circle', tone: 'primary' },
  delayed: { icon: 'alert-circle', tone: 'danger' },
  suspended: { icon: 'pause-circle', tone: 'warning' },
  done: { icon: 'checkmark-circle', tone: 'success' },
};
