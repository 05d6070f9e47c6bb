import { onTestFinished } from 'vitest';
import { startTestInstance } from './testServer.ts';

/** Starts another instance on the database and the clock of `server`, until the test ends. */
export async function startSecondInstance({ runtime }, options = {}) {
  const instance = await startTestInstance(runtime.databaseUrl, {
    getNow: runtime.getNow,
    ...options,
  });
  onTestFinished(instance.stop);
  return instance;
}
