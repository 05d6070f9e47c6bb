import { revokeExpiredSessions } from '../modules/auth/sessions.ts';
import { deleteExpiredSignInFailures } from '../modules/auth/signInLimiter.ts';
import { runFlightSync } from '../modules/flights/sync.ts';
import { markOverdueTasks } from '../modules/tasks/overdue.ts';
import type { ScheduledJob } from './scheduler.ts';

const EVERY_MINUTE = '* * * * *';
const EVERY_HOUR = '0 * * * *';

export const scheduledJobs: ScheduledJob[] = [
  { name: 'mark-overdue-tasks', cron: EVERY_MINUTE, run: markOverdueTasks },
  { name: 'sync-flights', cron: EVERY_MINUTE, run: runFlightSync },
  { name: 'delete-expired-tokens', cron: EVERY_HOUR, run: revokeExpiredSessions },
  {
    name: 'delete-expired-sign-in-failures',
    cron: EVERY_HOUR,
    run: ({ db, now }) => deleteExpiredSignInFailures(db, now),
  },
];
