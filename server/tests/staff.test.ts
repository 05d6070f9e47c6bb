import { expect } from 'vitest';
import { createTestPilgrim, createTestTeam, signInAsSupervisor } from './support/factories.ts';
import { matchError, test } from './support/fixtures.ts';

test.for([{ active: false }, { password: 'temporary-password' }])(
  'PATCH %o ends the sign-ins at once',
  async (patch, { admin, supervisor }) => {
    await admin.patch(`/staff/${supervisor.staff.id}`, patch);
    expect((await supervisor.get('/dashboard')).status).toBe(401);
  },
);

test.for([{ active: false }, { role: 'lead' }])(
  'refuses PATCH %o on the last active admin',
  async (patch, { admin }) => {
    expect(await admin.patch(`/staff/${admin.staff.id}`, patch)).toMatchObject(
      matchError(409, 'LAST_ADMIN'),
    );
  },
);

test('refuses to delete the last active admin', async ({ admin }) => {
  expect(await admin.delete(`/staff/${admin.staff.id}`)).toMatchObject(
    matchError(409, 'LAST_ADMIN'),
  );
});

test('one admin remains when two demote each other concurrently', async ({ admin }) => {
  const secondAdmin = await signInAsSupervisor(admin, { role: 'admin' });
  await Promise.all([
    admin.patch(`/staff/${secondAdmin.staff.id}`, { role: 'lead' }),
    secondAdmin.patch(`/staff/${admin.staff.id}`, { role: 'lead' }),
  ]);
  const { body } = await admin.get('/staff');
  expect(body.items.filter((member) => member.role === 'admin')).toHaveLength(1);
});

test('returns 409 DUPLICATE_EMAIL for an email in another case', async ({ admin }) => {
  const input = {
    name: 'Copy',
    role: 'lead',
    password: 'long-enough-1',
    email: admin.staff.email.toUpperCase(),
  };
  expect(await admin.post('/staff', input)).toMatchObject(matchError(409, 'DUPLICATE_EMAIL'));
});

test('refuses to delete a staff member who has history', async ({ admin, supervisor }) => {
  const pilgrim = await createTestPilgrim(admin);
  await supervisor.post(`/pilgrims/${pilgrim.id}/receive`);
  expect(await admin.delete(`/staff/${supervisor.staff.id}`)).toMatchObject(
    matchError(409, 'RECORD_IN_USE'),
  );
});

test('PATCH /staff/me sets the language and ignores other fields', async ({ supervisor }) => {
  const { body } = await supervisor.patch('/staff/me', { language: 'ur', role: 'admin' });
  expect(body).toMatchObject({ language: 'ur', role: 'supervisor' });
});

test('a team counts its active members', async ({ admin }) => {
  const team = await createTestTeam(admin);
  await signInAsSupervisor(admin, { teamId: team.id });
  expect((await admin.get(`/teams/${team.id}`)).body.memberCount).toBe(1);
});
