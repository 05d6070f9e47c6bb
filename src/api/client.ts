import {
  create as createAxios,
  type AxiosAdapter,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import { z } from 'zod';
import { ApiRequestError, ConnectionError, StaleSessionError } from './errors';
import { getWufudAPI, type ErrorCode } from './generated/api';

export const REQUEST_TIMEOUT_MS = 15_000;

export type Api = ReturnType<typeof getWufudAPI>;
export type ConnectionStatus = 'online' | ConnectionError['reason'];

export interface ApiClient {
  api: Api;
  abortRequests: () => void;
}

interface ApiClientOptions {
  apiUrl: string;
  httpTransport: AxiosAdapter;
  getToken: () => string | null;
  onConnectionStatus: (status: ConnectionStatus) => void;
  onUnauthorized: () => void;
}

const errorBodySchema = z.object({
  // Not an enum: a newer server may send a code that this build does not know.
  code: z.custom<ErrorCode>((code) => typeof code === 'string' && /^[A-Z_]+$/.test(code)),
  message: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
});

export function withIdempotencyKey(idempotencyKey: string): AxiosRequestConfig {
  return { headers: { 'Idempotency-Key': idempotencyKey } };
}

/** Returns null for a reply that is not this API's JSON, such as a captive portal's page. */
function parseResponse(response: AxiosResponse<string>): AxiosResponse | ApiRequestError | null {
  if (response.status === 204) return response;
  try {
    const body: unknown = JSON.parse(response.data);
    if (response.status < 300) return { ...response, data: body };
    return new ApiRequestError(response.status, errorBodySchema.parse(body));
  } catch {
    return null;
  }
}

/** Requests reject only with `ApiRequestError`, `ConnectionError` or `StaleSessionError`. */
export function createApiClient(options: ApiClientOptions): ApiClient {
  const activeControllers = new Set<AbortController>();

  const sendRequest: AxiosAdapter = async (config) => {
    const token = options.getToken();
    const usesSessionToken = token !== null && !config.headers.has('Authorization');
    if (usesSessionToken) config.headers.setAuthorization(`Bearer ${token}`);

    // The platforms' own timeouts differ: iOS's is an idle timer, and Android's is reported as a
    // network error.
    const controller = new AbortController();
    const timeoutId = setTimeout(() => controller.abort(), config.timeout);
    activeControllers.add(controller);
    const result = await options
      .httpTransport({ ...config, timeout: 0, signal: controller.signal })
      .then(parseResponse, () => null);
    clearTimeout(timeoutId);
    activeControllers.delete(controller);

    if (token !== options.getToken()) throw new StaleSessionError();
    if (result === null) {
      const reason = controller.signal.aborted ? 'timeout' : 'offline';
      options.onConnectionStatus(reason);
      throw new ConnectionError(reason);
    }
    options.onConnectionStatus('online');
    if (!(result instanceof ApiRequestError)) return result;
    if (usesSessionToken && result.code === 'UNAUTHENTICATED') options.onUnauthorized();
    throw result;
  };

  const axiosInstance = createAxios({
    baseURL: options.apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter: sendRequest,
    responseType: 'text',
    transformResponse: [],
    validateStatus: null,
  });
  return {
    api: getWufudAPI(axiosInstance),
    abortRequests: () => activeControllers.forEach((controller) => controller.abort()),
  };
}
