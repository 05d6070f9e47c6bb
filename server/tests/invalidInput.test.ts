import * as fc from 'fast-check';
import { expect } from 'vitest';
import { routes } from '../src/routes.ts';
import { MAX_BODY_BYTES } from '../src/rules/limits.ts';
import {
  createMany,
  createReceivedPilgrim,
  createTestFlight,
  createTestRoom,
  createTestStay,
} from './support/factories.ts';
import { countStatuses, matchError, test } from './support/fixtures.ts';
import {
  createSampleRequests,
  OPERATIONS,
  sendEveryOperation,
  sendOperation,
} from './support/operations.ts';

const SEED = 1448;
/** One test sends a request for every value in every field of every operation. */
const SWEEP_OPTIONS = { timeout: 180_000 };
const UNKNOWN_ID = '11111111-1111-4111-8111-111111111111';
/** Incompressible, so that it exceeds the size of a PostgreSQL index entry. */
const [WIDE_TEXT] = await fc.sample(
  fc.string({
    unit: fc.integer({ min: 0x4e00, max: 0x9fff }).map((code) => String.fromCodePoint(code)),
    minLength: 4000,
    maxLength: 4000,
  }),
  { seed: SEED, numRuns: 1 },
);

const INVALID_VALUES = {
  'wrong types': [null, true, 7, 'text', ['a', 'b'], [], { a: 1 }],
  'bad ids and names': [UNKNOWN_ID, '', 'constructor', "%_\\':*&("],
  'NUL and lone surrogates': ['a\0b', '\ud800'],
  'extreme dates': [
    '0000-01-01',
    '1900-01-01',
    '2200-12-31',
    '2027-02-30',
    '1900-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
  ],
  'extreme numbers': [-1, 0.5, 32_768, Number.MAX_SAFE_INTEGER, 1e308],
  // NFKC expands U+FDFA to 18 characters.
  'oversize text': [WIDE_TEXT, WIDE_TEXT.slice(0, 1000), '\ufdfa'.repeat(200)],
  'seeded JSON': await fc.sample(fc.jsonValue({ stringUnit: 'binary', maxDepth: 2 }), {
    seed: SEED,
    numRuns: 3,
  }),
};

/** Returns a copy of `value` for each position in it, with `replacement` at that position. */
function replaceEachPosition(value, replacement) {
  const children = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return children.flatMap(([key, child]) =>
    [replacement, ...replaceEachPosition(child, replacement)].map((newChild) =>
      Array.isArray(value) ? value.with(Number(key), newChild) : { ...value, [key]: newChild },
    ),
  );
}

/** Node closes a connection whose headers exceed 16 KB. Percent-encoding triples each byte. */
function fitsInUrl({ id, query }) {
  return Buffer.byteLength(JSON.stringify([id, query])) < 5000;
}

async function listServerErrors(client, operation, requests) {
  const serverErrors = [];
  for (const request of requests.filter(fitsInUrl)) {
    const { status } = await sendOperation(client, operation, request);
    if (status >= 500)
      serverErrors.push(`${operation.operationId} ${JSON.stringify(request).slice(0, 500)}`);
  }
  return serverErrors;
}

test('every sample request reaches its handler', async ({ admin, lead }) => {
  const refusedExchanges = (await sendEveryOperation(admin, lead)).filter(({ response }) =>
    [
      'VALIDATION_FAILED',
      'IMPORT_HAS_ERRORS',
      'NOT_FOUND',
      'UNAUTHENTICATED',
      'INTERNAL_ERROR',
    ].includes(response.body.code),
  );
  expect(refusedExchanges).toEqual([]);
});

test.for(Object.entries(INVALID_VALUES))(
  '%s in any field give no 500',
  SWEEP_OPTIONS,
  async ([, values], { admin, lead }) => {
    const buildRequest = await createSampleRequests(admin, lead);
    const serverErrors = [];
    for (const operation of OPERATIONS) {
      const { query, ...pathAndBody } = buildRequest(operation);
      const requests = values.flatMap((value) => [
        ...replaceEachPosition(query, value).map((newQuery) => ({
          ...pathAndBody,
          query: newQuery,
        })),
        ...replaceEachPosition(pathAndBody, value).map((request) => ({ ...request, query })),
      ]);
      serverErrors.push(...(await listServerErrors(admin, operation, requests)));
    }
    expect(serverErrors).toEqual([]);
  },
);

test('a cursor with an altered value gives no 500', async ({ admin, lead, supervisor }) => {
  // Two records of each kind, so that a page of one has a nextCursor.
  await createSampleRequests(admin, supervisor);
  await createSampleRequests(admin, lead);
  const room = await createTestRoom(admin);
  const group = { groupName: 'Solo 25', arrivalDate: '2026-04-21' };
  const [{ pilgrimId: id }] = await createMany(2, () => createTestStay(admin, room.id, group));
  await createReceivedPilgrim(admin, { groupName: group.groupName });
  const query = { limit: 1, ...group };
  const serverErrors = [];
  for (const operation of OPERATIONS.filter(({ queryFields }) => queryFields.includes('limit'))) {
    const { body } = await sendOperation(admin, operation, { id, query });
    expect(body.nextCursor, operation.operationId).toBeTypeOf('string');
    const sortValues = JSON.parse(Buffer.from(body.nextCursor, 'base64url').toString());
    const requests = Object.values(INVALID_VALUES)
      .flat()
      .flatMap((value) => replaceEachPosition(sortValues, value))
      .map((values) => ({
        id,
        query: { ...query, cursor: Buffer.from(JSON.stringify(values)).toString('base64url') },
      }));
    serverErrors.push(...(await listServerErrors(admin, operation, requests)));
  }
  expect(serverErrors).toEqual([]);
});

test('every operation with a body refuses an oversize one with 413', async ({ admin }) => {
  const responses = [];
  for (const { operationId, maxBodyBytes = MAX_BODY_BYTES } of routes.filter(
    (route) => route.body,
  )) {
    const operation = OPERATIONS.find((candidate) => candidate.operationId === operationId);
    responses.push(
      await sendOperation(admin, operation, { body: { text: 'x'.repeat(maxBodyBytes) } }),
    );
  }
  expect(countStatuses(responses)).toEqual({ 413: responses.length });
});

test('refuses a timestamp whose UTC year is out of range, which no cursor could hold', async ({
  admin,
}) => {
  const { id } = await createTestFlight(admin);
  const response = await admin.patch(`/flights/${id}`, {
    scheduledArrival: '1900-01-01T00:00:00+03:00',
  });
  expect(response).toMatchObject(matchError(422, 'VALIDATION_FAILED'));
});

test('returns 400 for a path with a malformed percent-encoding', async ({ admin }) => {
  expect(await admin.get('/pilgrims/%E0%A4%A')).toMatchObject(matchError(400, 'MALFORMED_REQUEST'));
});
