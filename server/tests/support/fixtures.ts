import { test as baseTest } from 'vitest';
import { signIn, type SignedInClient } from './apiClient.ts';
import { signInAsLead, signInAsSupervisor } from './factories.ts';
import { startTestServer } from './testServer.ts';

/** `server` lasts for a test file; `admin` resets its database before each test. */
export const test = baseTest
  .extend('serverOptions', { scope: 'file' }, {})
  .extend('server', { scope: 'file' }, async ({ serverOptions }, { onCleanup }) => {
    const server = await startTestServer(serverOptions);
    onCleanup(server.stop);
    return server;
  })
  .extend('admin', async ({ server }): Promise<SignedInClient> =>
    signIn(server.url, await server.reset()),
  )
  .extend('lead', ({ admin }) => signInAsLead(admin))
  .extend('supervisor', ({ admin }) => signInAsSupervisor(admin));

/** Builds the `toMatchObject` pattern of an error response. */
export function matchError(status: number, code: string, details?: object) {
  return { status, body: details ? { code, details } : { code } };
}

export function countStatuses(responses: { status: number }[]) {
  const responsesByStatus = Object.groupBy(responses, (response) => response.status);
  return Object.fromEntries(
    Object.entries(responsesByStatus).map(([status, group]) => [status, group.length]),
  );
}
