import { MAX_IMPORT_BYTES } from '../../server/src/rules/limits';
import { ApiRequestError } from '../api/errors';
import type { ImportResult, PilgrimImport } from '../api/generated/api';
import { parseCsvFile } from '../services/import/parseCsvFile';
import { useApiMutation, type Mutation } from './useApiMutation';
import { useAppServices } from './useAppServices';

const IMPORT_TIMEOUT_MS = 120_000;

export function useImportPilgrims(): Mutation<PilgrimImport, ImportResult> {
  return useApiMutation((api, input, options) =>
    api.importPilgrims(input, { ...options, timeout: IMPORT_TIMEOUT_MS }),
  );
}

export interface ManifestFile {
  name: string;
  rows: string[][];
}

export function usePickManifestFile(): () => Promise<ManifestFile | null> {
  const { filePicker } = useAppServices().device;
  return async () => {
    const file = await filePicker.pickFile(MAX_IMPORT_BYTES);
    if (!file) return null;
    if (!file.bytes) {
      const details = { maxBytes: MAX_IMPORT_BYTES };
      throw new ApiRequestError(413, {
        code: 'PAYLOAD_TOO_LARGE',
        message: 'File exceeds MAX_IMPORT_BYTES',
        details,
      });
    }
    return { name: file.name, rows: parseCsvFile(file.bytes) };
  };
}
