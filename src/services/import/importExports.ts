import type { ImportField, ImportIssue } from '../../api/generated/api';
import { groupItems } from '../../domain/collections';
import type { ImportKind } from './importRequest';

export const TEMPLATE_HEADERS: Record<ImportKind, ImportField[]> = {
  pilgrims: [
    'fullName',
    'passportNo',
    'nationalId',
    'cardCode',
    'nationality',
    'gender',
    'groupName',
    'familyCode',
    'birthYear',
    'needsWheelchair',
  ],
  flights: [
    'flightCode',
    'originIata',
    'arrivalIata',
    'arrivalDate',
    'scheduledArrival',
    'estimatedArrival',
    'status',
    'expectedCount',
  ],
};

interface ErrorReport {
  rows: string[][];
  headerRowNumber: number;
  errors: ImportIssue[];
  /** Headers of the two added columns. */
  addedHeaders: [rowNumber: string, problem: string];
  describeIssue: (issue: ImportIssue) => string;
}

/** Returns the invalid rows under the file's own header, so that they import again once corrected. */
export function buildErrorRows({
  rows,
  headerRowNumber,
  errors,
  addedHeaders,
  describeIssue,
}: ErrorReport): string[][] {
  const errorsByRowNumber = groupItems(errors, (error) => error.rowNumber);
  return [
    [...addedHeaders, ...(rows[headerRowNumber - 1] ?? [])],
    ...[...errorsByRowNumber].map(([rowNumber, rowErrors]) => [
      String(rowNumber),
      rowErrors.map(describeIssue).join('\n'),
      ...(rows[rowNumber - 1] ?? []),
    ]),
  ];
}
