import request from 'supertest';
import { expect } from 'vitest';
import { createApp } from '../src/app.ts';
import { requireHttps } from '../src/http/middleware.ts';
import { matchError, test } from './support/fixtures.ts';

test.for(['/health', '/dashboard', '/unknown'])(
  'GET %s carries Cache-Control: no-store',
  async (path, { server }) => {
    expect((await request(server.url).get(path)).headers['cache-control']).toBe('no-store');
  },
);

test('returns 400 for malformed JSON', async ({ server }) => {
  const response = await request(server.url).post('/auth/login').type('json').send('{"email":');
  expect(response).toMatchObject(matchError(400, 'MALFORMED_REQUEST'));
});

test('returns 413 with the limit for a body over 100 KB', async ({ admin }) => {
  const response = await admin.post('/teams', { name: 'x'.repeat(110_000) });
  expect(response).toMatchObject(matchError(413, 'PAYLOAD_TOO_LARGE', { maxBytes: 102_400 }));
});

test('returns 422 for a cursor that no page issued', async ({ admin }) => {
  expect(await admin.get('/teams?cursor=abc')).toMatchObject(matchError(422, 'VALIDATION_FAILED'));
});

test.for([
  ['https', 200],
  ['http', 403],
])(
  'behind a proxy, X-Forwarded-Proto %s returns %i',
  async ([protocol, expectedStatus], { server }) => {
    const app = createApp(server.runtime, { trustProxy: 1, entryMiddleware: requireHttps });
    expect((await request(app).get('/health').set('X-Forwarded-Proto', protocol)).status).toBe(
      expectedStatus,
    );
  },
);
