import type { PushedNotification } from '../../../server/src/rules/liveMessages';
import type { Banner } from '../../adapters/systemBanners';
import type { Language } from '../../api/generated/api';
import { notificationLinkSchema } from '../../domain/notifications';
import { createI18n } from '../../i18n/createI18n';
import { formatDate } from '../../i18n/dates';
import { translateNotification } from '../../i18n/notificationText';

/**
 * A banner can show on a lock screen, so it holds no pilgrim's name or number. That rules out any
 * text that staff typed, and every generated body but a flight's.
 */
export function buildBanner(notification: PushedNotification, language: Language): Banner {
  const { t } = createI18n(language);
  const text = translateNotification(notification, t, (timestamp) =>
    t('common.dayAndTime', {
      day: formatDate(timestamp, 'shortDate', language),
      time: formatDate(timestamp, 'time', language),
    }),
  );
  return {
    title: text?.title ?? t(`notifications.banner.${notification.category}`),
    body: notification.category === 'flight' ? text?.body : undefined,
    link: notificationLinkSchema.parse(notification),
  };
}
