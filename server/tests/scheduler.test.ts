import { isNotNull } from 'drizzle-orm';
import { expect } from 'vitest';
import { flights, taskEvents } from '../src/db/schema/index.ts';
import { scheduledJobs } from '../src/jobs/scheduledJobs.ts';
import { createMany, createTestFlight } from './support/factories.ts';
import { test } from './support/fixtures.ts';
import { startSecondInstance } from './support/secondInstance.ts';
import { createTestTask, getTimeInHours } from './support/teamFactories.ts';

/** Covers one whole cron interval. */
const JOB_TIMEOUT = { timeout: 120_000 };

test('two instances that start together run the jobs', JOB_TIMEOUT, async ({ server, admin }) => {
  const { db } = server.runtime;
  await createTestTask(admin);
  await createTestFlight(admin);
  server.setNow(getTimeInHours(2));
  await createMany(2, () => startSecondInstance(server, { scheduledJobs }));
  const countEffects = async () => ({
    delayCount: await db.$count(taskEvents),
    syncedCount: await db.$count(flights, isNotNull(flights.lastSyncedAt)),
  });
  await expect.poll(countEffects, JOB_TIMEOUT).toEqual({ delayCount: 1, syncedCount: 1 });
});
