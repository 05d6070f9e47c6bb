import { toBase64 } from '@exodus/bytes/base64.js';
import { MAX_IMPORT_BYTES } from '../../../server/src/rules/limits';
import type { PickedFile } from '../../adapters/filePicker';
import type { Api } from '../../api/client';
import { ApiRequestError } from '../../api/errors';
import type { ErrorBody, ErrorCode, WorkbookSheet } from '../../api/generated/api';
import { IMPORT_TIMEOUT_MS, type ImportSettings } from './importRequest';
import { parseCsvFile } from './parseCsvFile';

const ZIP_SIGNATURE = 'PK\x03\x04';
/** PDF, old or password-protected Excel, PNG, JPEG, RTF, and HTML or XML saved as .xls. */
const UNSUPPORTED_SIGNATURES = [
  '%PDF',
  '\xD0\xCF\x11\xE0',
  '\x89PNG',
  '\xFF\xD8\xFF',
  '{\\rt',
  '<',
];

export type ImportFile =
  | { name: string; format: 'csv'; bytes: Uint8Array }
  | { name: string; format: 'workbook'; sheets: WorkbookSheet[] };

/** Refuses a file on the phone with the error that the server would answer. */
function createRefusal(
  status: number,
  code: ErrorCode,
  details?: ErrorBody['details'],
): ApiRequestError {
  return new ApiRequestError(status, {
    code,
    message: `Picked file is refused: code=${code}`,
    details,
  });
}

/** Tells the format by content, since providers disagree on extensions and MIME types. */
export async function openImportFile(api: Api, { name, bytes }: PickedFile): Promise<ImportFile> {
  if (!bytes) throw createRefusal(413, 'PAYLOAD_TOO_LARGE', { maxBytes: MAX_IMPORT_BYTES });
  if (bytes.length === 0) throw createRefusal(422, 'IMPORT_EMPTY');
  const signature = String.fromCharCode(...bytes.subarray(0, ZIP_SIGNATURE.length));
  if (UNSUPPORTED_SIGNATURES.some((prefix) => signature.startsWith(prefix)))
    throw createRefusal(422, 'IMPORT_UNSUPPORTED_FILE');
  if (signature !== ZIP_SIGNATURE) return { name, format: 'csv', bytes };
  const { data } = await api.readWorkbook(
    { contentBase64: toBase64(bytes) },
    { timeout: IMPORT_TIMEOUT_MS },
  );
  return { name, format: 'workbook', sheets: data.sheets };
}

export function readFileRows(
  file: ImportFile,
  { encoding, sheetIndex }: ImportSettings,
): string[][] {
  return file.format === 'csv'
    ? parseCsvFile(file.bytes, encoding)
    : (file.sheets[sheetIndex]?.rows ?? []);
}
