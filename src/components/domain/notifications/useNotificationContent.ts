import { useTranslation } from 'react-i18next';
import type { MessageKey } from '../../../../server/src/rules/notificationMessages';
import type { Notification } from '../../../api/generated/api';
import { useRelativeDates } from '../../../hooks/useRelativeDates';
import {
  isKnownMessageKey,
  translateNotification,
  type NotificationText,
} from '../../../i18n/notificationText';
import type { StatusAppearance } from '../../ui/StatusIndicator';

const NOTICE_APPEARANCE: StatusAppearance = { icon: 'megaphone', tone: 'primary' };

const APPEARANCE_BY_MESSAGE_KEY: Record<MessageKey, StatusAppearance> = {
  flightLater: { icon: 'airplane', tone: 'warning' },
  flightPostponed: { icon: 'airplane', tone: 'warning' },
  flightEarlier: { icon: 'airplane', tone: 'warning' },
  flightCancelled: { icon: 'airplane', tone: 'danger' },
  flightDiverted: { icon: 'airplane', tone: 'danger' },
  pilgrimMoved: { icon: 'bed', tone: 'success' },
  groupHoused: { icon: 'bed', tone: 'success' },
  hotelFull: { icon: 'business', tone: 'warning' },
  taskAssigned: { icon: 'checkbox', tone: 'primary' },
  taskDelayed: { icon: 'time', tone: 'danger' },
  taskCommented: { icon: 'chatbubble', tone: 'primary' },
  meetingCreated: { icon: 'calendar', tone: 'primary' },
  meetingRescheduled: { icon: 'calendar', tone: 'warning' },
  meetingCancelled: { icon: 'calendar', tone: 'danger' },
  issueReported: { icon: 'alert-circle', tone: 'warning' },
};

/** A notification's icon, and its text in the reader's language. A notice stays as it was written. */
export function useNotificationContent(
  notification: Notification,
): NotificationText & { appearance: StatusAppearance } {
  const { t } = useTranslation();
  const { formatDayAndTime } = useRelativeDates();
  const { title, body } = translateNotification(notification, t, formatDayAndTime) ?? notification;
  const { messageKey } = notification;
  return {
    title,
    body,
    appearance: isKnownMessageKey(messageKey)
      ? APPEARANCE_BY_MESSAGE_KEY[messageKey]
      : NOTICE_APPEARANCE,
  };
}
