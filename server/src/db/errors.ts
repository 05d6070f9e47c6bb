import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { ApiError, createFieldError } from '../http/apiError.ts';
import type { ErrorCode } from '../http/errorCodes.ts';

const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';
/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const UNAVAILABLE_SQLSTATE = /^(08|53|57)/;
const UNAVAILABLE_SYSTEM_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'ENOTFOUND',
  'EAI_AGAIN',
  'EHOSTUNREACH',
  'ENETUNREACH',
];
/** pg reports these conditions with a message and no code. */
const UNAVAILABLE_MESSAGE =
  /Connection terminated|timeout exceeded when trying to connect|not queryable/;

const ERROR_CODES_BY_UNIQUE_CONSTRAINT: Record<string, ErrorCode> = {
  staff_email_unique: 'DUPLICATE_EMAIL',
  flights_code_date_unique: 'DUPLICATE_FLIGHT',
  rooms_hotel_number_unique: 'DUPLICATE_ROOM',
};

/** Returns the driver's error. Drizzle's wrapper holds the query parameters in its message. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (cause instanceof pg.DatabaseError) {
    return cause.severity === 'FATAL' || UNAVAILABLE_SQLSTATE.test(cause.code ?? '');
  }
  if (!(cause instanceof Error)) return false;
  // A stopped server on a Unix socket gives ENOENT, which is also the code of any missing file.
  if ('syscall' in cause && cause.syscall === 'connect') return true;
  const systemCode = 'code' in cause ? String(cause.code) : '';
  return UNAVAILABLE_SYSTEM_CODES.includes(systemCode) || UNAVAILABLE_MESSAGE.test(cause.message);
}

function toCamelCase(snakeCaseName: string): string {
  return snakeCaseName.replace(/_(\w)/g, (_match, letter: string) => letter.toUpperCase());
}

function mapForeignKeyViolation(error: pg.DatabaseError): ApiError {
  // `detail` names the key column: "id" for a delete, the referencing column for other writes.
  const columnName = /\((\w+)\)=/.exec(error.detail ?? '')?.[1] ?? 'id';
  if (columnName !== 'id')
    return createFieldError(toCamelCase(columnName), 'No record has this id');
  const referencedBy = toCamelCase(error.table ?? '');
  return new ApiError('RECORD_IN_USE', `Record is still referenced: referencedBy=${referencedBy}`, {
    referencedBy,
  });
}

/** Returns the API error for an outage or a constraint violation, or null for any other error. */
export function mapDatabaseError(error: unknown): ApiError | null {
  if (isDatabaseUnavailable(error))
    return new ApiError('DATABASE_UNAVAILABLE', 'Database is unreachable');
  const cause = unwrapQueryError(error);
  if (!(cause instanceof pg.DatabaseError)) return null;
  if (cause.code === FOREIGN_KEY_VIOLATION) return mapForeignKeyViolation(cause);
  const duplicateCode = ERROR_CODES_BY_UNIQUE_CONSTRAINT[cause.constraint ?? ''];
  if (cause.code === UNIQUE_VIOLATION && duplicateCode) {
    return new ApiError(duplicateCode, `Record already exists: constraint=${cause.constraint}`);
  }
  return null;
}
