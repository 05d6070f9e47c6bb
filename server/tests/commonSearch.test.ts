import { expect } from 'vitest';
import { MIN_COMMON_SAMPLE_MATCHES } from '../src/modules/pilgrims/search.ts';
import { createMany, createTestPilgrim } from './support/factories.ts';
import { test } from './support/fixtures.ts';

/** Makes "zainab" a common search by moving its matches into the sampled id range. Returns their ids. */
async function createCommonMatches(server, admin) {
  const pilgrims = await createMany(MIN_COMMON_SAMPLE_MATCHES, (index) =>
    createTestPilgrim(admin, { fullName: `Zainab Bello ${index}`, groupName: 'Kano 1' }),
  );
  const { rows } = await server.runtime.pool.query(
    "update pilgrims set id = overlay(id::text placing '0000' from 1)::uuid where id = any($1) returning id",
    [pilgrims.map((pilgrim) => pilgrim.id)],
  );
  return rows.map((row) => row.id);
}

test('pages through the matches of a common search in id order', async ({ server, admin }) => {
  const matchIds = await createCommonMatches(server, admin);
  await createTestPilgrim(admin, { fullName: 'Hauwa Garba' });
  const path = '/pilgrims?search=zainab&limit=10';
  const firstPage = (await admin.get(path)).body;
  const lastPage = (await admin.get(`${path}&cursor=${firstPage.nextCursor}`)).body;
  expect([...firstPage.items, ...lastPage.items].map(({ id }) => id)).toEqual(matchIds.toSorted());
});

test('a common search finds the group of a received match', async ({ server, admin }) => {
  const [pilgrimId] = await createCommonMatches(server, admin);
  await admin.post(`/pilgrims/${pilgrimId}/receive`);
  expect((await admin.get('/groups/arrivals?search=zainab')).body.items).toMatchObject([
    { groups: [{ groupName: 'Kano 1' }] },
  ]);
});
