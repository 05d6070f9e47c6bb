import { randomUUID } from 'node:crypto';
import openApi from '../../openapi.json' with { type: 'json' };
import { requireSuccess, type ApiClient, type SignedInClient } from './apiClient.ts';
import {
  createMany,
  createReceivedPilgrim,
  createTestFlight,
  createTestGuide,
  createTestPilgrim,
  createTestRoom,
  createTestStay,
  createTestTeam,
  generateCredentials,
} from './factories.ts';
import { listIds } from './housingFactories.ts';
import { AHMAD, HEADER, readSampleFile } from './imports.ts';
import { createTestMeeting, createTestTask, listItems, sendTestNotice } from './teamFactories.ts';

function listBodyFields({ requestBody }) {
  const schemaName = requestBody?.content['application/json'].schema.$ref.split('/').at(-1);
  return schemaName && Object.keys(openApi.components.schemas[schemaName].properties);
}

/** Every operation of openapi.json. */
export const OPERATIONS = Object.entries(openApi.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => ({
    operationId: operation.operationId,
    method: method.toUpperCase(),
    path,
    role: operation['x-required-role'],
    queryFields: (operation.parameters ?? [])
      .filter((parameter) => parameter.in === 'query')
      .map(({ name }) => name),
    bodyFields: listBodyFields(operation),
  })),
);

export function sendOperation(
  client: ApiClient,
  { method, path },
  { id = randomUUID(), query = {}, body = undefined } = {},
) {
  const encodedId = encodeURIComponent(String(id).toWellFormed());
  // An array becomes a repeated parameter.
  const queryEntries = Object.entries(query).flatMap(([name, values]) =>
    values === undefined ? [] : [values].flat().map((value) => [name, String(value)]),
  );
  return client.sendRequest(
    method,
    `${path.replace('{id}', encodedId)}?${new URLSearchParams(queryEntries)}`,
    body,
  );
}

async function createSampleRecords(admin: SignedInClient, colleague: SignedInClient) {
  const flight = await createTestFlight(admin);
  const pilgrim = await createTestPilgrim(admin, { flightId: flight.id, groupName: 'Solo 24' });
  await requireSuccess(colleague.post(`/pilgrims/${pilgrim.id}/issues`, { note: 'Lost bag' }));
  const [issue] = await listItems(admin, '/issues');
  return {
    flight,
    pilgrim,
    issue,
    receivedPilgrim: await createReceivedPilgrim(admin),
    guide: await createTestGuide(admin),
    team: await createTestTeam(admin),
    room: await createTestRoom(admin),
    stays: await createMany(2, async () => createTestStay(admin, (await createTestRoom(admin)).id)),
    task: await createTestTask(admin, { assigneeId: colleague.staff.id }),
    meeting: await createTestMeeting(admin, [colleague]),
    notice: await sendTestNotice(admin),
  };
}

/**
 * Creates one record of each kind, and returns a function that builds a request to an operation
 * that passes validation. An optional field without a sample is present as undefined.
 */
export async function createSampleRequests(admin: SignedInClient, colleague: SignedInClient) {
  const {
    flight,
    pilgrim,
    issue,
    receivedPilgrim,
    guide,
    team,
    room,
    stays,
    task,
    meeting,
    notice,
  } = await createSampleRecords(admin, colleague);
  const assignment = { pilgrimId: receivedPilgrim.id, roomId: room.id, expectedStayId: null };
  const pilgrimIds = [receivedPilgrim.id];
  const valuesByResource = {
    auth: colleague.credentials,
    flights: {
      ...flight,
      rows: [
        ['Flight', 'Origin', 'Destination', 'Scheduled arrival', 'Expected count'],
        ['SV5212', 'CGK', 'JED', '2027-04-21 10:00', '400'],
      ],
      columnMappings: [{ columnIndex: 0, field: 'flightCode' }],
    },
    groups: pilgrim,
    guides: { ...guide, flightId: flight.id, groupName: pilgrim.groupName },
    hotels: { id: room.hotelId, city: 'Makkah', name: 'Ajyad' },
    issues: issue,
    meetings: meeting,
    notifications: notice,
    pilgrims: {
      ...issue,
      ...pilgrim,
      q: pilgrim.passportNo,
      search: pilgrim.passportNo,
      pilgrimIds,
      rows: [
        [...HEADER, 'Flight', 'Arrival date', 'Birth year', 'Group', 'Card code'],
        [...AHMAD, '', '2027-04-21', '1960', '1', 'C-1'],
      ],
      defaults: { flightId: null, nationality: 'ID' },
      columnMappings: [{ columnIndex: 0, field: 'fullName' }],
      valueMappings: [{ field: 'gender', value: 'M', mappedValue: 'm' }],
      confirmedMatches: [{ rowNumber: 2, pilgrimId: pilgrim.id }],
    },
    rooms: { ...room, firstFloor: 1, lastFloor: 1, firstRoom: 1, lastRoom: 2 },
    staff: {
      ...colleague.staff,
      ...generateCredentials(),
      currentPassword: admin.credentials.password,
      newPassword: randomUUID(),
      pushToken: randomUUID(),
    },
    stays: {
      ...assignment,
      id: stays[0].id,
      hotelId: room.hotelId,
      pilgrimIds,
      assignments: [assignment],
      stayIds: listIds(stays),
    },
    sync: flight,
    tasks: { ...task, status: 'inProgress', comment: 'On the way' },
    teams: team,
    workbooks: { contentBase64: readSampleFile('operator-workbook.xlsx').toString('base64') },
  };

  return function buildRequest({ path, queryFields, bodyFields }) {
    const values = valuesByResource[path.split('/')[1]] ?? {};
    const pickValues = (fields) =>
      Object.fromEntries(fields.map((field) => [field, values[field] ?? undefined]));
    return {
      ...(path.includes('{id}') && { id: values.id }),
      query: pickValues(queryFields),
      ...(bodyFields && { body: pickValues(bodyFields) }),
    };
  };
}

/** Sends each operation its sample request, leaving deletes and the sign-out until last. */
export async function sendEveryOperation(admin: SignedInClient, colleague: SignedInClient) {
  const buildRequest = await createSampleRequests(admin, colleague);
  const getRank = ({ operationId, method }) =>
    operationId === 'logOut' ? 2 : Number(method === 'DELETE');
  const exchanges = [];
  for (const operation of OPERATIONS.toSorted(
    (first, second) => getRank(first) - getRank(second),
  )) {
    const request = buildRequest(operation);
    exchanges.push({
      operation,
      request,
      response: await sendOperation(admin, operation, request),
    });
  }
  return exchanges;
}
