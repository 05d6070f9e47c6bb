import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { requireSuccess, type ApiClient } from './apiClient.ts';

export const MANIFEST_DIRECTORY = new URL('../../../dev/manifests/', import.meta.url);
export const HEADER = ['Name', 'Passport', 'Gender', 'Nationality'];
export const AHMAD = ['Ahmad Fauzi', 'X1000001', 'M', 'ID'];

export function readSampleFile(fileName: string) {
  return readFileSync(new URL(fileName, MANIFEST_DIRECTORY));
}

export function readSampleRows(fileName: string, { encoding = 'utf-8', delimiter = ',' } = {}) {
  return Papa.parse(new TextDecoder(encoding).decode(readSampleFile(fileName)), { delimiter }).data;
}

export function buildManifestRows(pilgrimCount: number) {
  return [
    HEADER,
    ...Array.from({ length: pilgrimCount }, (_, index) => [
      `Pilgrim ${index}`,
      `X${2_000_000 + index}`,
      'M',
      'ID',
    ]),
  ];
}

export function importRows(admin: ApiClient, rows: unknown[], options = {}) {
  return requireSuccess(
    admin.post('/pilgrims/import', { rows, skipInvalidRows: true, ...options }),
  );
}

export async function listPilgrims(admin: ApiClient, filter = '') {
  return (await requireSuccess(admin.get(`/pilgrims?limit=500&${filter}`))).items;
}
