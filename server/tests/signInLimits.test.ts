import { like } from 'drizzle-orm';
import { expect } from 'vitest';
import { readServerConfig } from '../src/config.ts';
import { signInFailures } from '../src/db/schema/index.ts';
import { MAX_ACCOUNT_FAILURES, MAX_ADDRESS_FAILURES } from '../src/modules/auth/signInLimiter.ts';
import { createApiClient } from './support/apiClient.ts';
import { createMany, generateCredentials } from './support/factories.ts';
import { countStatuses, matchError, test } from './support/fixtures.ts';
import { startSecondInstance } from './support/secondInstance.ts';

// Documentation addresses, which appear only in X-Forwarded-For.
const AIRPORT_ADDRESS = '192.0.2.1';
const HOTEL_ADDRESS = '192.0.2.2';

test.override('serverOptions', {
  trustProxy: readServerConfig({ TRUST_PROXY: 'true' }).trustProxy,
});

function logIn({ url }, credentials, address = AIRPORT_ADDRESS) {
  return createApiClient(url).post('/auth/login', credentials, { 'X-Forwarded-For': address });
}

function failSignIns(server, { email }, attemptCount = MAX_ACCOUNT_FAILURES) {
  return createMany(attemptCount, () => logIn(server, { email, password: 'wrong' }));
}

/** Sets the airport's counter directly, which saves one password hash per failure. */
async function setAddressFailures(server, failureCount) {
  await logIn(server, generateCredentials());
  await server.runtime.db
    .update(signInFailures)
    .set({ points: failureCount })
    .where(like(signInFailures.key, 'address:%'));
}

test('an account at its limit refuses the correct password from any address', async ({
  server,
  admin,
}) => {
  await failSignIns(server, admin.credentials);
  expect(await logIn(server, admin.credentials, HOTEL_ADDRESS)).toMatchObject(
    matchError(429, 'TOO_MANY_ATTEMPTS', { retryAfterSeconds: expect.any(Number) }),
  );
});

test('concurrent attempts on two instances share one account limit', async ({ server, admin }) => {
  const instances = [server, await startSecondInstance(server)];
  const responses = await createMany(2, (index) =>
    failSignIns(instances[index], admin.credentials),
  );
  expect(countStatuses(responses.flat())).toEqual({
    401: MAX_ACCOUNT_FAILURES,
    429: MAX_ACCOUNT_FAILURES,
  });
});

test('an unknown email reaches the limit with the same responses as a known one', async ({
  server,
  admin,
}) => {
  const listAnswers = async (credentials) =>
    (await failSignIns(server, credentials, MAX_ACCOUNT_FAILURES + 1))
      .map(({ status, body }) => `${status} ${body.code} ${body.message}`)
      .sort();
  expect(await listAnswers(generateCredentials())).toEqual(await listAnswers(admin.credentials));
});

test("a locked account's existing token still works", async ({ server, admin }) => {
  await failSignIns(server, admin.credentials);
  expect((await admin.get('/dashboard')).status).toBe(200);
});

test('an account unlocks when its window ends', async ({ server, admin }) => {
  await failSignIns(server, admin.credentials);
  await server.runtime.db.update(signInFailures).set({ expire: Date.now() });
  expect((await logIn(server, admin.credentials)).status).toBe(200);
});

test("an admin's password reset unlocks the account", async ({ server, admin, lead }) => {
  await failSignIns(server, lead.credentials);
  const { password } = generateCredentials();
  await admin.patch(`/staff/${lead.staff.id}`, { password });
  expect((await logIn(server, { ...lead.credentials, password })).status).toBe(200);
});

test.describe('an address', () => {
  test('stops concurrent failures on different accounts at its limit', async ({ server }) => {
    await setAddressFailures(server, MAX_ADDRESS_FAILURES - 3);
    const responses = await createMany(10, () => logIn(server, generateCredentials()));
    expect(countStatuses(responses)).toEqual({ 401: 3, 429: 7 });
  });

  test('at its limit does not affect another address', async ({ server, admin }) => {
    await setAddressFailures(server, MAX_ADDRESS_FAILURES);
    await failSignIns(server, admin.credentials);
    expect((await logIn(server, admin.credentials, HOTEL_ADDRESS)).status).toBe(200);
  });

  test('is the one that the proxy appended, whatever the client sent', async ({
    server,
    admin,
  }) => {
    await setAddressFailures(server, MAX_ADDRESS_FAILURES);
    const response = await logIn(server, admin.credentials, `${HOTEL_ADDRESS}, ${AIRPORT_ADDRESS}`);
    expect(response.status).toBe(429);
  });

  test('admits more simultaneous correct sign-ins than it has failures left', async ({
    server,
    admin,
  }) => {
    await setAddressFailures(server, MAX_ADDRESS_FAILURES - 5);
    const responses = await createMany(30, () => logIn(server, admin.credentials));
    expect(countStatuses(responses)).toEqual({ 200: 30 });
  });

  test('is not locked by one person who keeps retrying', async ({ server, admin, lead }) => {
    await failSignIns(server, lead.credentials, MAX_ADDRESS_FAILURES + 1);
    expect((await logIn(server, admin.credentials)).status).toBe(200);
  });
});
