import type { NotificationCategory } from '../../rules/enums.ts';
import type { MessageKey, MessageParamsByKey } from '../../rules/notificationMessages.ts';
import { OPERATIONAL_TIME_ZONE } from '../../rules/operationalDay.ts';

interface RenderedMessage {
  category: NotificationCategory;
  title: string;
  body: string;
}

const timeFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: OPERATIONAL_TIME_ZONE,
  day: 'numeric',
  month: 'short',
  hour: '2-digit',
  minute: '2-digit',
});

function formatTime(isoTimestamp: string): string {
  return timeFormat.format(new Date(isoTimestamp));
}

/** English text for API clients; the app translates by key. A title never names a pilgrim. */
const MESSAGE_TEMPLATES: {
  [TKey in MessageKey]: (params: MessageParamsByKey[TKey]) => RenderedMessage;
} = {
  flightLater: ({ flightCode, minuteCount, arrivalAt }) => ({
    category: 'flight',
    title: `${flightCode} is ${minuteCount} minutes late`,
    body: `Now arriving ${formatTime(arrivalAt)}`,
  }),
  flightPostponed: ({ flightCode, minuteCount, arrivalAt }) => ({
    category: 'flight',
    title: `${flightCode} arrives ${minuteCount} minutes later`,
    body: `Now arriving ${formatTime(arrivalAt)}`,
  }),
  flightEarlier: ({ flightCode, minuteCount, arrivalAt }) => ({
    category: 'flight',
    title: `${flightCode} arrives ${minuteCount} minutes earlier`,
    body: `Now arriving ${formatTime(arrivalAt)}`,
  }),
  flightCancelled: ({ flightCode, originIata, arrivalAt }) => ({
    category: 'flight',
    title: `${flightCode} is cancelled`,
    body: `Was due from ${originIata} on ${formatTime(arrivalAt)}`,
  }),
  flightDiverted: ({ flightCode, originIata, arrivalAt }) => ({
    category: 'flight',
    title: `${flightCode} is diverted`,
    body: `Was due from ${originIata} on ${formatTime(arrivalAt)}`,
  }),
  pilgrimMoved: ({ pilgrimName, hotelName, roomNumber }) => ({
    category: 'housing',
    title: 'A pilgrim moved rooms',
    body: `${pilgrimName}: ${hotelName}, room ${roomNumber}`,
  }),
  groupHoused: ({ pilgrimCount, hotelName, staffName }) => ({
    category: 'housing',
    title: `Group check-in at ${hotelName}`,
    body: `${pilgrimCount} checked in by ${staffName}`,
  }),
  hotelFull: ({ hotelName }) => ({
    category: 'housing',
    title: `${hotelName} is full`,
    body: 'Its last bed has been taken',
  }),
  taskAssigned: ({ taskTitle, staffName }) => ({
    category: 'team',
    title: `${staffName} assigned you a task`,
    body: taskTitle,
  }),
  taskDelayed: ({ taskTitle, dueAt }) => ({
    category: 'team',
    title: 'A task is delayed',
    body: `${taskTitle}: was due ${formatTime(dueAt)}`,
  }),
  taskCommented: ({ taskTitle, staffName }) => ({
    category: 'team',
    title: `${staffName} commented on a task`,
    body: taskTitle,
  }),
  meetingCreated: ({ meetingTitle, startAt }) => ({
    category: 'team',
    title: 'New meeting',
    body: `${meetingTitle}: ${formatTime(startAt)}`,
  }),
  meetingRescheduled: ({ meetingTitle, startAt }) => ({
    category: 'team',
    title: 'A meeting was rescheduled',
    body: `${meetingTitle}: now ${formatTime(startAt)}`,
  }),
  meetingCancelled: ({ meetingTitle, startAt }) => ({
    category: 'team',
    title: 'A meeting was cancelled',
    body: `${meetingTitle}: was ${formatTime(startAt)}`,
  }),
  issueReported: ({ pilgrimName, staffName }) => ({
    category: 'team',
    title: `${staffName} reported an issue`,
    body: pilgrimName,
  }),
};

export function renderMessage<TKey extends MessageKey>(
  key: TKey,
  params: MessageParamsByKey[TKey],
): RenderedMessage {
  return MESSAGE_TEMPLATES[key](params);
}
