import { requireHttpsUrl } from '../../src/api/apiUrl';
import { createApiClient, REQUEST_TIMEOUT_MS } from '../../src/api/client';
import { StaleSessionError } from '../../src/api/errors';
import { buildErrorResponse, createMockServer } from '../support/mockHttpTransport';

function createClient(httpTransport) {
  const options = {
    apiUrl: 'https://api.test',
    httpTransport,
    getToken: jest.fn(() => 'token'),
    onConnectionStatus: jest.fn(),
    onUnauthorized: jest.fn(),
  };
  return { ...createApiClient(options), ...options };
}

afterEach(() => jest.useRealTimers());

test('aborts a request after 15 seconds and reports a timeout', async () => {
  jest.useFakeTimers();
  const client = createClient(
    ({ signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  const errorPromise = client.api.getHealth().catch((error) => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  expect(await errorPromise).toMatchObject({ reason: 'timeout' });
  expect(client.onConnectionStatus).toHaveBeenCalledWith('timeout');
});

test('a 401 that outlives its sign-in does not end the next one', async () => {
  const client = createClient(
    createMockServer({ 'GET /health': buildErrorResponse(401, 'UNAUTHENTICATED') }).httpTransport,
  );
  client.getToken.mockReturnValueOnce('previous-token');
  await expect(client.api.getHealth()).rejects.toBeInstanceOf(StaleSessionError);
  expect(client.onUnauthorized).not.toHaveBeenCalled();
});

test.each([undefined, 'http://api.test'])(
  'the production entry refuses the API URL %s',
  (apiUrl) => {
    expect(() => requireHttpsUrl(apiUrl)).toThrow('EXPO_PUBLIC_API_URL');
  },
);
