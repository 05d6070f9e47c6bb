import { STATUS_BY_ERROR_CODE, type ErrorCode } from './errorCodes.ts';

export interface FieldError {
  field: string;
  message: string;
}

/** `message` names ids and parameters, never a password, token, pilgrim name or document number. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly details?: Record<string, unknown>;

  constructor(code: ErrorCode, message: string, details?: Record<string, unknown>) {
    super(message);
    this.code = code;
    this.status = STATUS_BY_ERROR_CODE[code];
    this.details = details;
  }
}

export function createValidationError(fields: FieldError[]): ApiError {
  const summary = fields.map(({ field, message }) => `${field}: ${message}`).join('; ');
  return new ApiError('VALIDATION_FAILED', `Invalid request: ${summary}`, { fields });
}

export function createFieldError(field: string, message: string): ApiError {
  return createValidationError([{ field, message }]);
}
