import type { AxiosRequestConfig } from 'axios';
import { useRef } from 'react';
import { withIdempotencyKey, type Api } from '../api/client';
import { useAppServices } from './useAppServices';

export type Mutation<TInput, TResult> = (input: TInput) => Promise<TResult>;

/**
 * Returns a function that sends a write which needs a connection, and then refreshes what is on
 * screen. Pass `options` on to the API call: after an unknown outcome, a retry with the same input
 * carries the same idempotency key.
 */
export function useApiMutation<TInput, TResult>(
  request: (api: Api, input: TInput, options: AxiosRequestConfig) => Promise<{ data: TResult }>,
): Mutation<TInput, TResult> {
  const { api, device, queryClient, sync } = useAppServices();
  const unconfirmedRequestRef = useRef<{ inputJson: string; idempotencyKey: string } | null>(null);

  return async (input) => {
    const inputJson = JSON.stringify([input]);
    if (unconfirmedRequestRef.current?.inputJson !== inputJson) {
      unconfirmedRequestRef.current = { inputJson, idempotencyKey: device.cipher.generateUuid() };
    }
    try {
      const { data } = await request(
        api,
        input,
        withIdempotencyKey(unconfirmedRequestRef.current.idempotencyKey),
      );
      unconfirmedRequestRef.current = null;
      return data;
    } finally {
      // A refusal also means that the data on screen is out of date.
      void queryClient.invalidateQueries();
      void sync.refreshCaches();
    }
  };
}
