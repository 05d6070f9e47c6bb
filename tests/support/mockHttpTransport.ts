import type { AxiosAdapter } from 'axios';
import { ApiRequestError } from '../../src/api/errors';
import type { CacheDelta, ErrorCode, Flight, Pilgrim, Staff } from '../../src/api/generated/api';
import { buildPage, TEST_DATE } from './builders';

/** Keyed by `METHOD /path`. A value is the response body, an error, or a function of the request that returns one. */
export type CannedResponses = Record<string, unknown>;

export function buildErrorResponse(status: number, code: ErrorCode, details = {}) {
  return new ApiRequestError(status, { code, message: code, details });
}

/** A request without a canned response fails with 501, and every request fails while `isOffline`. */
export function createMockServer(responses: CannedResponses) {
  const server = { responses, requests: [], isOffline: false };
  const httpTransport: AxiosAdapter = async (config) => {
    if (server.isOffline) throw new Error('Network Error');
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const request = {
      route,
      params: config.params,
      headers: config.headers,
      body: config.data && JSON.parse(config.data),
    };
    server.requests.push(request);
    const cannedResponse = responses[route] ?? buildErrorResponse(501, 'INTERNAL_ERROR');
    const body =
      typeof cannedResponse === 'function' ? await cannedResponse(request) : cannedResponse;
    const isError = body instanceof ApiRequestError;
    const data = JSON.stringify(isError ? { ...body, message: body.message } : body);
    return { status: isError ? body.status : 200, statusText: '', headers: {}, config, data };
  };
  return Object.assign(server, { httpTransport });
}

/** The responses that sign a staff member in and fill the offline caches. */
export function buildSessionResponses(
  staff: Staff,
  flights: Flight[],
  pilgrims: Pilgrim[],
): CannedResponses {
  const partitions = [TEST_DATE, ...flights.map((flight) => flight.id)].map((id) => ({
    id,
    items: pilgrims.filter((pilgrim) => (pilgrim.flightId ?? pilgrim.arrivalDate) === id),
  }));
  const buildDelta = (): CacheDelta => ({
    cursor: 'cursor',
    isReset: false,
    receives: [],
    serverTime: new Date().toISOString(),
    staff,
    day: { date: TEST_DATE, hijriDate: '1448-11-14', guideCount: 2, openIssueCount: 0 },
    flights,
    partitions: partitions.map(({ id, items }) => ({ id, rowCount: items.length, isStale: false })),
    pilgrims: [],
  });
  return {
    'POST /auth/login': { token: 'test-token', staff, role: staff.role },
    'GET /sync/delta': buildDelta,
    'GET /notifications/unread-count': { unreadCount: 0 },
    'GET /tasks': buildPage([]),
    ...Object.fromEntries(
      partitions.map(({ id, items }) => [`GET /sync/partitions/${id}`, { items }]),
    ),
    ...Object.fromEntries(pilgrims.map((pilgrim) => [`GET /pilgrims/${pilgrim.id}`, pilgrim])),
  };
}
