export const ROLES = ['supervisor', 'lead', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const LANGUAGES = ['ar', 'en', 'ur', 'id'] as const;
export type Language = (typeof LANGUAGES)[number];

export const FLIGHT_STATUSES = ['scheduled', 'active', 'landed', 'cancelled', 'diverted'] as const;
export type FlightStatus = (typeof FLIGHT_STATUSES)[number];

export const GENDERS = ['m', 'f'] as const;
export type Gender = (typeof GENDERS)[number];

export const PILGRIM_STATUSES = ['expected', 'received', 'housed', 'checkedOut'] as const;
export type PilgrimStatus = (typeof PILGRIM_STATUSES)[number];

export const PILGRIM_EVENT_KINDS = [
  'received',
  'receiveUndone',
  'checkedIn',
  'moved',
  'checkedOut',
  'reactivated',
  'issueReported',
  'issueResolved',
] as const;

export const ISSUE_CATEGORIES = [
  'medical',
  'documents',
  'baggage',
  'missingPerson',
  'other',
] as const;
export type IssueCategory = (typeof ISSUE_CATEGORIES)[number];

export const CITIES = ['Makkah', 'Madinah', 'Jeddah', 'other'] as const;

export const ROOM_GENDERS = ['m', 'f', 'family'] as const;
export type RoomGender = (typeof ROOM_GENDERS)[number];

export const TASK_KINDS = [
  'program',
  'companyEvaluation',
  'internal',
  'hajjAffairsOffice',
] as const;
export type TaskKind = (typeof TASK_KINDS)[number];

export const TASK_PRIORITIES = ['low', 'normal', 'high'] as const;
export type TaskPriority = (typeof TASK_PRIORITIES)[number];

export const TASK_STATUSES = ['pending', 'inProgress', 'delayed', 'suspended', 'done'] as const;
export type TaskStatus = (typeof TASK_STATUSES)[number];

export const MEETING_STATUSES = ['scheduled', 'inProgress', 'done', 'cancelled'] as const;
export type MeetingStatus = (typeof MEETING_STATUSES)[number];

export const NOTIFICATION_CATEGORIES = ['flight', 'housing', 'team'] as const;
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

export const NOTIFICATION_TARGET_TYPES = ['flight', 'pilgrim', 'task', 'meeting', 'none'] as const;
export type NotificationTargetType = (typeof NOTIFICATION_TARGET_TYPES)[number];
