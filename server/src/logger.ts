import { pino, type DestinationStream, type Logger } from 'pino';
import pg from 'pg';
import { unwrapQueryError } from './db/errors.ts';

/** Database errors quote the offending values in `message` and `detail`, so both are omitted. */
function serializeError(error: unknown): Record<string, unknown> {
  const cause = unwrapQueryError(error);
  if (cause instanceof pg.DatabaseError) {
    const { code, table, constraint, routine } = cause;
    return { type: 'DatabaseError', code, table, constraint, routine };
  }
  if (cause instanceof Error)
    return { type: cause.name, message: cause.message, stack: cause.stack };
  return { type: typeof cause };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
