import type { TFunction } from 'i18next';
import { ISSUE_CATEGORIES } from '../../server/src/rules/enums';
import type { PushedNotification } from '../../server/src/rules/liveMessages';
import type { MessageKey } from '../../server/src/rules/notificationMessages';
import { notifications as englishTexts } from './locales/en';

export interface NotificationText {
  title: string;
  body: string;
}

/** False for a notice, and for a key that a newer server has added. */
export function isKnownMessageKey(messageKey: string | null): messageKey is MessageKey {
  return messageKey !== null && Object.keys(englishTexts.message).includes(messageKey);
}

/** Returns a generated notification in the language of `t`, or null if it has no translation. */
export function translateNotification(
  { messageKey, messageParams }: PushedNotification,
  t: TFunction,
  formatTime: (isoTimestamp: string) => string,
): NotificationText | null {
  if (!isKnownMessageKey(messageKey)) return null;
  const { arrivalAt, dueAt, startAt, minuteCount, pilgrimCount, issueCategory, ...names } =
    messageParams ?? {};
  const timestamp = arrivalAt ?? dueAt ?? startAt;
  const values = {
    ...names,
    count: Number(minuteCount ?? pilgrimCount ?? 0),
    time: timestamp && formatTime(String(timestamp)),
    category: t(
      `issues.category.${ISSUE_CATEGORIES.find((category) => category === issueCategory) ?? 'other'}`,
    ),
  };
  return {
    title: t(`notifications.message.${messageKey}.title`, values),
    body: t(`notifications.message.${messageKey}.body`, values),
  };
}
