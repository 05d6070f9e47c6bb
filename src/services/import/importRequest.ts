import type { AxiosRequestConfig } from 'axios';
import type { Api } from '../../api/client';
import type {
  ColumnMapping,
  DateOrder,
  ImportIssue,
  ImportPossibleMatch,
  ImportResult,
  ImportUnknownValue,
  ValueMapping,
} from '../../api/generated/api';
import type { CsvEncoding } from './parseCsvFile';

export const IMPORT_TIMEOUT_MS = 120_000;

export type ImportKind = 'pilgrims' | 'flights';

/** What the admin has chosen on the preview. */
export interface ImportSettings {
  encoding: CsvEncoding;
  sheetIndex: number;
  flight?: { value: string; label: string };
  nationality?: string;
  dateOrder?: DateOrder;
  columnMappings: ColumnMapping[];
  valueMappings: (ValueMapping & { label: string })[];
  matchAnswers: { rowNumber: number; pilgrimId: string; isSamePerson: boolean }[];
}

export const DEFAULT_IMPORT_SETTINGS: ImportSettings = {
  encoding: 'utf-8',
  sheetIndex: 0,
  columnMappings: [],
  valueMappings: [],
  matchAnswers: [],
};

export function findValueMapping(
  { valueMappings }: ImportSettings,
  { field, value }: ImportUnknownValue,
): ImportSettings['valueMappings'][number] | undefined {
  return valueMappings.find((mapping) => mapping.field === field && mapping.value === value);
}

/** Returns undefined while the admin has not answered. */
export function findMatchAnswer(
  { matchAnswers }: ImportSettings,
  { rowNumber, pilgrimId }: ImportPossibleMatch,
): boolean | undefined {
  return matchAnswers.find(
    (answer) => answer.rowNumber === rowNumber && answer.pilgrimId === pilgrimId,
  )?.isSamePerson;
}

export function countIssueRows(issues: ImportIssue[]): number {
  return new Set(issues.map((issue) => issue.rowNumber)).size;
}

interface ImportCall {
  kind: ImportKind;
  rows: string[][];
  settings: ImportSettings;
  dryRun: boolean;
}

/** The preview and the save send the same request, apart from `dryRun`. */
export function requestImport(
  api: Api,
  { kind, rows, settings, dryRun }: ImportCall,
  options: AxiosRequestConfig,
): Promise<{ data: ImportResult }> {
  const { flight, nationality, dateOrder, columnMappings, valueMappings, matchAnswers } = settings;
  const body = { rows, dryRun, skipInvalidRows: true, dateOrder, columnMappings, valueMappings };
  const config = { ...options, timeout: IMPORT_TIMEOUT_MS };
  if (kind === 'flights') return api.importFlights(body, config);
  const confirmedMatches = matchAnswers.filter((answer) => answer.isSamePerson);
  return api.importPilgrims(
    { ...body, defaults: { flightId: flight?.value, nationality }, confirmedMatches },
    config,
  );
}
