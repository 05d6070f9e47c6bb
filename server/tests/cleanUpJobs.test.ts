import { expect } from 'vitest';
import { sessions, signInFailures } from '../src/db/schema/index.ts';
import { scheduledJobs } from '../src/jobs/scheduledJobs.ts';
import { runInContext } from '../src/runtime.ts';
import { test } from './support/fixtures.ts';
import { getTimeInHours } from './support/teamFactories.ts';

function runJob({ runtime }, jobName) {
  return runInContext(runtime, scheduledJobs.find((job) => job.name === jobName).run);
}

test('deletes only the tokens that are unused for 14 days', async ({ server, admin, lead }) => {
  server.setNow(getTimeInHours(2));
  await lead.get('/dashboard');
  server.setNow(getTimeInHours(14 * 24 + 1));
  await runJob(server, 'delete-expired-tokens');
  const staffIds = (await server.runtime.db.select().from(sessions)).map((row) => row.staffId);
  expect(staffIds).toContain(lead.staff.id);
  expect(staffIds).not.toContain(admin.staff.id);
});

test.for([
  ['keeps sign-in failures within their window', 0, 2],
  ['deletes sign-in failures after their window', 1, 0],
])('%s', async ([, hourCount, expectedRowCount], { server, admin }) => {
  await admin.post('/auth/login', { ...admin.credentials, password: 'wrong' });
  server.setNow(getTimeInHours(hourCount));
  await runJob(server, 'delete-expired-sign-in-failures');
  expect(await server.runtime.db.$count(signInFailures)).toBe(expectedRowCount);
});
