import { runFlightSync } from '../modules/flights/sync.ts';
import { markOverdueTasks } from '../modules/tasks/overdue.ts';
import type { ScheduledJob } from './scheduler.ts';

const EVERY_MINUTE = '* * * * *';

export const scheduledJobs: ScheduledJob[] = [
  { name: 'mark-overdue-tasks', cron: EVERY_MINUTE, run: markOverdueTasks },
  { name: 'sync-flights', cron: EVERY_MINUTE, run: runFlightSync },
];
