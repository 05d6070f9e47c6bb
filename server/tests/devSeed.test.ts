import { expect } from 'vitest';
import { truncateAllTables } from '../dev/databaseAdmin.ts';
import { seedIfOutdated, seedWorkingDay } from '../dev/seed/index.ts';
import { readTestAccounts } from '../dev/seed/staff.ts';
import { runInContext } from '../src/runtime.ts';
import { signIn } from './support/apiClient.ts';
import { test } from './support/fixtures.ts';

test('refuses a database that holds staff it did not seed', async ({ server, admin }) => {
  await expect(runInContext(server.runtime, seedIfOutdated)).rejects.toThrow('did not seed');
  expect((await admin.get('/staff')).body.items).toEqual([admin.staff]);
});

test.for(['00:02', '23:58'])(
  'seeds a day in progress when started at %s',
  async (time, { server }) => {
    await truncateAllTables(server.runtime.db);
    server.setNow(`2026-04-21T${time}:00+03:00`);
    await runInContext(server.runtime, seedWorkingDay);
    const supervisor = await signIn(server.url, readTestAccounts()[0]);
    const { body } = await supervisor.get('/dashboard');
    expect(body.flightCount).toBe(8);
    expect(body.expectedCount).toBeGreaterThan(body.receivedCount);
    expect(body.receivedCount).toBeGreaterThan(body.housedCount);
    expect(body.housedCount).toBeGreaterThan(0);
  },
);
