import { expect } from 'vitest';
import openApi from '../openapi.json' with { type: 'json' };
import { buildOpenApiDocument } from '../src/http/openApi.ts';
import { routes } from '../src/routes.ts';
import { createApiClient } from './support/apiClient.ts';
import { signInAsNewStaff } from './support/factories.ts';
import { test } from './support/fixtures.ts';
import { OPERATIONS, sendOperation } from './support/operations.ts';

const splitWords = (text) => text.trim().split(/\s+/);

// The expected access is written out, so that a new route fails here until its role is chosen.
const PUBLIC_IDS = ['getHealth', 'logIn'];
const SUPERVISOR_IDS = splitWords(`
  getProfile updateProfile setPushToken changePassword logOut
  getDashboard getCacheDelta getCachePartition
  listFlights getFlight listGuides getGuide listHotels getHotel listRooms getRoom
  listStaff getStaff listTeams getTeam
  listPilgrims getPilgrim listPilgrimEvents lookUpPilgrims receivePilgrim undoReceive
  listIssues reportIssue resolveIssue
  listStays checkInPilgrim moveStay checkOutStay reactivatePilgrim
  listGroupArrivals listGroupMembers planStays saveStayBatch swapStays checkOutStays
  reactivatePilgrims
  listTasks getTask getTaskSummary changeTaskStatus commentOnTask
  listMeetings getMeeting updateMeeting
  listNotifications getNotification getUnreadCount getReadReceipts markNotificationRead
  markAllNotificationsRead`);
const LEAD_IDS = splitWords(`
  createTask updateTask deleteTask listWorkloads createMeeting deleteMeeting sendNotice`);
const ADMIN_IDS = splitWords(`
  createFlight updateFlight deleteFlight syncFlights createGuide updateGuide deleteGuide assignGuide
  createHotel updateHotel deleteHotel createRoom updateRoom deleteRoom createRoomRange
  createPilgrim updatePilgrim deletePilgrim importPilgrims importFlights readWorkbook
  createStaff updateStaff deleteStaff createTeam updateTeam deleteTeam getSetupStatus`);
const PROTECTED_IDS = new Set([...SUPERVISOR_IDS, ...LEAD_IDS, ...ADMIN_IDS]);

/** Calls every operation, the sign-out last, and groups the ids of the refused ones by error code. */
async function listRefusals(client) {
  const isLogOut = (operation) => Number(operation.operationId === 'logOut');
  const refusals = {};
  for (const operation of OPERATIONS.toSorted(
    (first, second) => isLogOut(first) - isLogOut(second),
  )) {
    const { status, body } = await sendOperation(client, operation);
    if (status === 401 || status === 403)
      (refusals[body.code] ??= new Set()).add(operation.operationId);
  }
  return refusals;
}

test('openapi.json describes the routes that the server serves', () => {
  expect(buildOpenApiDocument(routes)).toEqual(openApi);
});

test('every operation declares its expected role', () => {
  const idsByRole = {};
  for (const { role, operationId } of OPERATIONS) (idsByRole[role] ??= new Set()).add(operationId);
  expect(idsByRole).toEqual({
    public: new Set(PUBLIC_IDS),
    supervisor: new Set(SUPERVISOR_IDS),
    lead: new Set(LEAD_IDS),
    admin: new Set(ADMIN_IDS),
  });
});

test('without a token every protected operation is refused', async ({ server }) => {
  expect(await listRefusals(createApiClient(server.url))).toEqual({
    UNAUTHENTICATED: PROTECTED_IDS,
  });
});

test("a deactivated person's token is refused everywhere", async ({ admin, lead }) => {
  await admin.patch(`/staff/${lead.staff.id}`, { active: false });
  expect(await listRefusals(lead)).toEqual({ UNAUTHENTICATED: PROTECTED_IDS });
});

test('a temporary password permits only changing it and signing out', async ({ admin }) => {
  expect(await listRefusals(await signInAsNewStaff(admin, { role: 'admin' }))).toEqual({
    PASSWORD_CHANGE_REQUIRED: PROTECTED_IDS.difference(new Set(['changePassword', 'logOut'])),
  });
});

test("a supervisor is refused exactly the lead's and the admin's operations", async ({
  supervisor,
}) => {
  expect(await listRefusals(supervisor)).toEqual({
    FORBIDDEN: new Set([...LEAD_IDS, ...ADMIN_IDS]),
  });
});

test("a lead is refused exactly the admin's operations", async ({ lead }) => {
  expect(await listRefusals(lead)).toEqual({ FORBIDDEN: new Set(ADMIN_IDS) });
});

test('an admin is refused no operation', async ({ admin }) => {
  expect(await listRefusals(admin)).toEqual({});
});
