import { expect } from 'vitest';
import { notifications } from '../src/db/schema/index.ts';
import { createTestPilgrim } from './support/factories.ts';
import { matchError, test } from './support/fixtures.ts';

async function reportIssue(admin, reporter) {
  const pilgrim = await createTestPilgrim(admin);
  await reporter.post(`/pilgrims/${pilgrim.id}/issues`, {
    category: 'medical',
    note: 'Needs insulin',
  });
  return (await admin.get('/issues')).body.items[0];
}

const countOpenIssues = async (client) => (await client.get('/dashboard')).body.openIssueCount;

test('a report is listed with its category, pilgrim and reporter', async ({
  admin,
  supervisor,
}) => {
  expect(await reportIssue(admin, supervisor)).toMatchObject({
    category: 'medical',
    note: 'Needs insulin',
    pilgrimName: 'Ahmad Fauzi',
    reportedByName: supervisor.staff.name,
  });
});

test('a report alerts the leads and admins', async ({ server, admin, lead, supervisor }) => {
  await reportIssue(admin, supervisor);
  const recipientIds = (await server.runtime.db.select().from(notifications)).map(
    (row) => row.audienceStaffId,
  );
  expect(recipientIds.sort()).toEqual([admin.staff.id, lead.staff.id].sort());
});

test('the dashboard counts an issue until it is resolved', async ({ admin, supervisor }) => {
  const issue = await reportIssue(admin, supervisor);
  expect(await countOpenIssues(admin)).toBe(1);
  await supervisor.post(`/issues/${issue.id}/resolve`);
  expect(await countOpenIssues(admin)).toBe(0);
});

test('a second resolve returns 409 and adds nothing to the history', async ({ admin }) => {
  const issue = await reportIssue(admin, admin);
  await admin.post(`/issues/${issue.id}/resolve`);
  expect(await admin.post(`/issues/${issue.id}/resolve`)).toMatchObject(
    matchError(409, 'ISSUE_ALREADY_RESOLVED'),
  );
  expect((await admin.get(`/pilgrims/${issue.pilgrimId}/events`)).body.items).toMatchObject([
    { kind: 'issueResolved' },
    { kind: 'issueReported' },
  ]);
});

test('deleting a pilgrim deletes the alerts that name them', async ({ admin, supervisor }) => {
  const issue = await reportIssue(admin, supervisor);
  await admin.delete(`/pilgrims/${issue.pilgrimId}`);
  expect((await admin.get('/notifications')).body.items).toEqual([]);
});
