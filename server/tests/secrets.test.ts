import { randomUUID } from 'node:crypto';
import request from 'supertest';
import { expect, onTestFinished } from 'vitest';
import { sessions } from '../src/db/schema/index.ts';
import { createLogger } from '../src/logger.ts';
import { requireSuccess } from './support/apiClient.ts';
import { matchError, test } from './support/fixtures.ts';
import { AHMAD, HEADER } from './support/imports.ts';
import { POLL_OPTIONS } from './support/liveClient.ts';
import { sendEveryOperation } from './support/operations.ts';

const ARGON2_HASH_PREFIX = '$argon2';
const [FULL_NAME, PASSPORT_NO] = AHMAD;

let logText = '';
const logger = createLogger('debug', { write: (line) => (logText += line) });

test.override('serverOptions', { logger });
test.beforeEach(() => {
  logText = '';
});

const findSecrets = (text, secrets) => secrets.filter((secret) => text.includes(secret));
const waitForLogText = (text) => expect.poll(() => logText, POLL_OPTIONS).toContain(text);

test("no response holds a password hash or another person's token", async ({
  server,
  admin,
  lead,
}) => {
  const pushToken = randomUUID();
  await requireSuccess(lead.put('/staff/me/push-token', { pushToken }));
  const tokenHashes = (await server.runtime.db.select().from(sessions)).map((row) => row.tokenHash);
  const exchanges = await sendEveryOperation(admin, lead);
  const responseText = JSON.stringify(
    exchanges.map(({ response }) => [[...response.headers], response.body]),
  );
  expect(responseText).toContain(lead.staff.email);
  expect(
    findSecrets(responseText, [ARGON2_HASH_PREFIX, lead.token, pushToken, ...tokenHashes]),
  ).toEqual([]);
});

test('no operation logs a password, a token or a document number', async ({ admin, lead }) => {
  const secrets = (await sendEveryOperation(admin, lead))
    .flatMap(({ request: { query, body = {} }, response }) => [
      query.q,
      body.password,
      body.currentPassword,
      body.newPassword,
      body.pushToken,
      response.body.token,
    ])
    .filter(Boolean);
  await waitForLogText('/auth/logout');
  expect(findSecrets(logText, [...secrets, admin.token, PASSPORT_NO, FULL_NAME])).toEqual([]);
});

test.for([
  [`/pilgrims/${PASSPORT_NO}`, 422],
  [`/pilgrims/${PASSPORT_NO}%E0`, 400],
  [`/unknown/${PASSPORT_NO}?q=${PASSPORT_NO}`, 404],
])('does not log the URL of GET %s', async ([path, expectedStatus], { admin }) => {
  await admin.get(path);
  await waitForLogText(`"status":${expectedStatus}`);
  expect(logText).not.toContain(PASSPORT_NO);
});

test('neither logs nor returns the text of a malformed body', async ({ server }) => {
  const response = await request(server.url)
    .post('/auth/login')
    .type('json')
    .send('{"password":hunter2}');
  await waitForLogText('"status":400');
  expect(logText + response.text).not.toContain('hunter2');
});

test.for([
  ['/pilgrims', { fullName: FULL_NAME, passportNo: PASSPORT_NO, nationality: 'ID', gender: 'm' }],
  ['/pilgrims/import', { rows: [HEADER, AHMAD] }],
])(
  'logs a database error in POST %s without its values',
  async ([path, body], { server, admin }) => {
    const { pool } = server.runtime;
    // PostgreSQL quotes the value in the message of the failed cast, which has SQLSTATE 22P02.
    await pool.query(
      'alter table pilgrims add constraint failing_cast check (passport_no::int > 0)',
    );
    onTestFinished(
      async () => void (await pool.query('alter table pilgrims drop constraint failing_cast')),
    );
    const response = await admin.post(path, body);
    expect(response).toMatchObject(matchError(500, 'INTERNAL_ERROR'));
    await waitForLogText('"status":500');
    expect(logText).toContain('22P02');
    expect(findSecrets(logText + JSON.stringify(response.body), [PASSPORT_NO, FULL_NAME])).toEqual(
      [],
    );
  },
);
