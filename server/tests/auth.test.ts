import { expect } from 'vitest';
import { sessions, staff } from '../src/db/schema/index.ts';
import { DAY_MS } from '../src/rules/operationalDay.ts';
import { createApiClient, signIn } from './support/apiClient.ts';
import { signInAsNewStaff } from './support/factories.ts';
import { matchError, test } from './support/fixtures.ts';

const getTimeAfterDays = (dayCount) => new Date(Date.now() + dayCount * DAY_MS).toISOString();

test('login returns the token, staff record and role', async ({ lead }) => {
  const { body } = await lead.post('/auth/login', lead.credentials);
  expect(body).toEqual({ token: expect.any(String), staff: lead.staff, role: 'lead' });
});

test('login ignores the case and surrounding spaces of the email', async ({ admin }) => {
  const email = ` ${admin.credentials.email.toUpperCase()} `;
  expect((await admin.post('/auth/login', { ...admin.credentials, email })).status).toBe(200);
});

test('an unknown email and a wrong password get the same 401', async ({ admin }) => {
  const wrongPassword = await admin.post('/auth/login', {
    ...admin.credentials,
    password: 'wrong',
  });
  const unknownEmail = await admin.post('/auth/login', {
    ...admin.credentials,
    email: 'nobody@test.example',
  });
  expect(wrongPassword).toMatchObject(matchError(401, 'INVALID_CREDENTIALS'));
  expect(unknownEmail.body).toEqual(wrongPassword.body);
});

test('stores the password as an argon2id hash', async ({ server, admin }) => {
  const [account] = await server.runtime.db.select().from(staff);
  expect(account).toMatchObject({
    id: admin.staff.id,
    passwordHash: expect.stringMatching(/^\$argon2id\$/),
  });
});

test('does not store the token itself', async ({ server, admin }) => {
  const sessionRows = await server.runtime.db.select().from(sessions);
  expect(sessionRows).toHaveLength(1);
  expect(JSON.stringify(sessionRows)).not.toContain(admin.token);
});

test('returns 401 without a token', async ({ server }) => {
  expect(await createApiClient(server.url).get('/dashboard')).toMatchObject(
    matchError(401, 'UNAUTHENTICATED'),
  );
});

test('logout revokes the token', async ({ admin }) => {
  expect((await admin.post('/auth/logout')).status).toBe(204);
  expect((await admin.get('/dashboard')).status).toBe(401);
});

test('a token expires after 14 days unused', async ({ server, admin }) => {
  server.setNow(getTimeAfterDays(14.1));
  expect((await admin.get('/dashboard')).status).toBe(401);
});

test('using a token restarts its 14 days', async ({ server, admin }) => {
  server.setNow(getTimeAfterDays(13));
  await admin.get('/dashboard');
  server.setNow(getTimeAfterDays(26));
  expect((await admin.get('/dashboard')).status).toBe(200);
});

test('returns 403 PASSWORD_CHANGE_REQUIRED while the password is temporary', async ({ admin }) => {
  const newStaff = await signInAsNewStaff(admin);
  expect(await newStaff.get('/dashboard')).toMatchObject(
    matchError(403, 'PASSWORD_CHANGE_REQUIRED'),
  );
});

test('refuses a password change with a wrong currentPassword', async ({ admin }) => {
  const response = await admin.put('/staff/me/password', {
    currentPassword: 'wrong',
    newPassword: 'long-enough-1',
  });
  expect(response).toMatchObject(matchError(422, 'INCORRECT_PASSWORD'));
});

test.for([9, 129])('refuses a new password of %i characters', async (length, { admin }) => {
  const input = { currentPassword: admin.credentials.password, newPassword: 'x'.repeat(length) };
  expect(await admin.put('/staff/me/password', input)).toMatchObject(
    matchError(422, 'VALIDATION_FAILED'),
  );
});

test("a password change revokes only the caller's other tokens", async ({ server, admin }) => {
  const secondSession = await signIn(server.url, admin.credentials);
  await admin.put('/staff/me/password', {
    currentPassword: admin.credentials.password,
    newPassword: 'long-enough-1',
  });
  expect((await secondSession.get('/dashboard')).status).toBe(401);
  expect((await admin.get('/dashboard')).status).toBe(200);
});
