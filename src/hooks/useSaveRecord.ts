import type { AxiosRequestConfig } from 'axios';
import type { Api } from '../api/client';
import { useApiMutation } from './useApiMutation';

/** Has the signature of a form's `onSubmit`. */
export type SaveRecord<TInput, TRecord> = (
  input: TInput,
  changes: Partial<TInput>,
) => Promise<TRecord>;

interface SaveRequests<TInput, TRecord> {
  create: (input: TInput, options: AxiosRequestConfig) => Promise<{ data: TRecord }>;
  update: (id: string, changes: Partial<TInput>) => Promise<{ data: TRecord }>;
}

/** Returns a function that applies `changes` to the record `id`, or creates one from `input`. */
export function useSaveRecord<TInput, TRecord>(
  id: string | undefined,
  selectRequests: (api: Api) => SaveRequests<TInput, TRecord>,
): SaveRecord<TInput, TRecord> {
  const saveRecord = useApiMutation((api, [input, changes]: [TInput, Partial<TInput>], options) => {
    const { create, update } = selectRequests(api);
    return id ? update(id, changes) : create(input, options);
  });
  return (input, changes) => saveRecord([input, changes]);
}
