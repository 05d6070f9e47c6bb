/** Something that connected phones must learn of once its transaction has committed. */
export type LiveEvent =
  | { type: 'sessionsRevoked'; sessionIds: string[] }
  | { type: 'tasksChanged'; assigneeIds: string[] }
  | { type: 'meetingsChanged' }
  | { type: 'notificationCreated'; notificationId: string };
