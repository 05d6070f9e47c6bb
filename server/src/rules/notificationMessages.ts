import type { IssueCategory } from './enums.ts';

/** The parameters of each generated notification. A name that ends in `At` holds an ISO timestamp. */
export type MessageParamsByKey = {
  flightLater: { flightCode: string; minuteCount: number; arrivalAt: string };
  flightPostponed: { flightCode: string; minuteCount: number; arrivalAt: string };
  flightEarlier: { flightCode: string; minuteCount: number; arrivalAt: string };
  flightCancelled: { flightCode: string; originIata: string; arrivalAt: string };
  flightDiverted: { flightCode: string; originIata: string; arrivalAt: string };
  pilgrimMoved: { pilgrimName: string; hotelName: string; roomNumber: string };
  groupHoused: { pilgrimCount: number; hotelName: string; staffName: string };
  hotelFull: { hotelName: string };
  taskAssigned: { taskTitle: string; staffName: string };
  taskDelayed: { taskTitle: string; dueAt: string };
  taskCommented: { taskTitle: string; staffName: string };
  meetingCreated: { meetingTitle: string; startAt: string };
  meetingRescheduled: { meetingTitle: string; startAt: string };
  meetingCancelled: { meetingTitle: string; startAt: string };
  issueReported: { pilgrimName: string; issueCategory: IssueCategory; staffName: string };
};
export type MessageKey = keyof MessageParamsByKey;
