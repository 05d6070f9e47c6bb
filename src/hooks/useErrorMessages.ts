import { useTranslation } from 'react-i18next';
import { ApiRequestError, ConnectionError } from '../api/errors';
import { ErrorCode } from '../api/generated/api';
import { CsvQuoteError } from '../services/import/parseCsvFile';
import { useRelativeDates } from './useRelativeDates';

const MEGABYTE = 1024 * 1024;
const REFERENCING_TABLES = [
  'pilgrims',
  'rooms',
  'stays',
  'staff',
  'tasks',
  'meetings',
  'notifications',
] as const;

const OCCUPANCY_VIOLATIONS = ['ROOM_FULL', 'GENDER_MISMATCH', 'GROUP_MISMATCH'] as const;

interface ErrorMessages {
  describeError: (error: unknown) => string;
  describeErrorCode: (code: string, details: Record<string, unknown>) => string;
}

/** Translates failures into the user's language. */
export function useErrorMessages(): ErrorMessages {
  const { t } = useTranslation();
  const { formatRecentTime } = useRelativeDates();

  function describeErrorCode(code: string, details: Record<string, unknown>): string {
    const { receivedAt, receivedByName, referencedBy, maxBytes, roomNumber } = details;
    if (code === 'ALREADY_RECEIVED' && typeof receivedAt === 'string') {
      return t('pilgrims.alreadyReceived', {
        time: formatRecentTime(receivedAt),
        staff: receivedByName,
      });
    }
    if (code === 'RECORD_IN_USE') {
      return t(
        `errors.referencedBy.${REFERENCING_TABLES.find((table) => table === referencedBy) ?? 'history'}`,
      );
    }
    const violation = OCCUPANCY_VIOLATIONS.find((candidate) => candidate === details.violation);
    if (code === 'OCCUPANCY_CONFLICT' && violation) {
      return t(`errors.occupancy.${violation}`, { roomNumber });
    }
    if (code === 'PAYLOAD_TOO_LARGE' && typeof maxBytes === 'number') {
      return t('errors.sizeLimit', { megabytes: Number((maxBytes / MEGABYTE).toFixed(1)) });
    }
    const knownCode = Object.values(ErrorCode).find((errorCode) => errorCode === code);
    return t(knownCode ? `errors.codes.${knownCode}` : 'errors.unexpected');
  }

  function describeError(error: unknown): string {
    if (error instanceof ApiRequestError) return describeErrorCode(error.code, error.details);
    if (error instanceof CsvQuoteError) return t('errors.csvQuote', { rowNumber: error.rowNumber });
    return t(
      error instanceof ConnectionError ? `errors.connection.${error.reason}` : 'errors.unexpected',
    );
  }

  return { describeError, describeErrorCode };
}
