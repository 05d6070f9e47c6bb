import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { AxiosRequestConfig } from 'axios';
import { useId, useState } from 'react';
import { MAX_IMPORT_BYTES } from '../../server/src/rules/limits';
import type { ImportResult } from '../api/generated/api';
import { buildCsvText } from '../domain/csv';
import { openImportFile, readFileRows, type ImportFile } from '../services/import/importFile';
import {
  DEFAULT_IMPORT_SETTINGS,
  requestImport,
  type ImportKind,
  type ImportSettings,
} from '../services/import/importRequest';
import { useApiMutation } from './useApiMutation';
import type { DataSource } from './useApiQuery';
import { useAppServices } from './useAppServices';

/** Returns a function that resolves to null if the admin cancels the picker. */
export function usePickImportFile(): () => Promise<ImportFile | null> {
  const { api, device } = useAppServices();
  return async () => {
    const pickedFile = await device.filePicker.pickFile(MAX_IMPORT_BYTES);
    return pickedFile && openImportFile(api, pickedFile);
  };
}

export function useShareCsv(): (fileName: string, rows: string[][]) => Promise<void> {
  const { fileSharing } = useAppServices().device;
  return (fileName, rows) => fileSharing.shareCsv(fileName, buildCsvText(rows));
}

export interface FileImport {
  kind: ImportKind;
  file: ImportFile;
  settings: ImportSettings;
  updateSettings: (changes: Partial<ImportSettings>) => void;
  /** The dry run's result. The previous one stays while `activity` is `checking`. */
  source: DataSource<ImportResult>;
  activity: 'checking' | 'saving' | null;
  /** From 0 to 1. */
  uploadProgress: number;
  saveImport: () => Promise<ImportResult>;
}

/** Previews `file` again after each change of its settings. `file` must not change while mounted. */
export function useFileImport(kind: ImportKind, file: ImportFile): FileImport {
  const { api } = useAppServices();
  const importId = useId();
  const [settings, setSettings] = useState(DEFAULT_IMPORT_SETTINGS);
  const [uploadProgress, setUploadProgress] = useState(0);
  const [isSaving, setIsSaving] = useState(false);

  function sendFile(
    dryRun: boolean,
    options?: AxiosRequestConfig,
  ): Promise<{ data: ImportResult }> {
    setUploadProgress(0);
    return requestImport(
      api,
      { kind, rows: readFileRows(file, settings), settings, dryRun },
      { ...options, onUploadProgress: ({ progress = 0 }) => setUploadProgress(progress) },
    );
  }

  // Unlike useApiQuery, this never polls or refetches by itself: each request uploads the file.
  const query = useQuery({
    queryKey: ['importPreview', importId, settings],
    queryFn: async () => (await sendFile(true)).data,
    staleTime: 'static',
    gcTime: 0,
    placeholderData: keepPreviousData,
  });
  const save = useApiMutation((_api, _settings: ImportSettings, options) =>
    sendFile(false, options),
  );
  const previewActivity = query.isFetching ? 'checking' : null;

  return {
    kind,
    file,
    settings,
    updateSettings: (changes) => setSettings((current) => ({ ...current, ...changes })),
    source: {
      data: query.data,
      error: query.error,
      updatedAtMs: query.dataUpdatedAt,
      refetch: () => query.refetch(),
    },
    activity: isSaving ? 'saving' : previewActivity,
    uploadProgress,
    saveImport() {
      setIsSaving(true);
      return save(settings).finally(() => setIsSaving(false));
    },
  };
}
