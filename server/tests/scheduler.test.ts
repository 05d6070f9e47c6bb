import { expect, onTestFinished } from 'vitest';
import { taskEvents } from '../src/db/schema/index.ts';
import { scheduledJobs } from '../src/jobs/scheduledJobs.ts';
import { createMany } from './support/factories.ts';
import { test } from './support/fixtures.ts';
import { createTestTask, getTimeInHours } from './support/teamFactories.ts';
import { startTestInstance } from './support/testServer.ts';

/** Covers one whole cron interval. */
const JOB_TIMEOUT_MS = 100_000;

test(
  'two instances that start together run the jobs without a request',
  { timeout: JOB_TIMEOUT_MS },
  async ({ server, admin }) => {
    const { db, databaseUrl, getNow } = server.runtime;
    await createTestTask(admin);
    server.setNow(getTimeInHours(2));
    const instances = await createMany(2, () =>
      startTestInstance(databaseUrl, { getNow, scheduledJobs }),
    );
    for (const instance of instances) onTestFinished(instance.stop);
    await expect.poll(() => db.$count(taskEvents), { timeout: JOB_TIMEOUT_MS }).toBe(1);
  },
);
