import type { ErrorBody, ErrorCode } from './generated/api';

/** The server answered with this API's error body. */
export class ApiRequestError extends Error {
  readonly status: number;
  readonly code: ErrorCode;
  readonly details: Record<string, unknown>;

  constructor(status: number, { code, message, details = {} }: ErrorBody) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

/** No answer came from this API, so the outcome of a write is unknown. */
export class ConnectionError extends Error {
  readonly reason: 'offline' | 'timeout';

  constructor(reason: ConnectionError['reason']) {
    super(`No response from the API: reason=${reason}`);
    this.reason = reason;
  }
}

/** The sign-in that sent the request ended before the response arrived. */
export class StaleSessionError extends Error {
  constructor() {
    super('Response discarded: the token changed while the request was in flight');
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiRequestError && error.code === code;
}
