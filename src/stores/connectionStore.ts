import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ConnectionStatus } from '../api/client';

export interface ConnectionState {
  /** The outcome of the most recent request. */
  status: ConnectionStatus;
  isForeground: boolean;
  /** Why the most recent refresh of the offline caches failed, or null if it succeeded. */
  refreshError: unknown;
}

export type ConnectionStore = StoreApi<ConnectionState>;

export function createConnectionStore(): ConnectionStore {
  return createStore<ConnectionState>(() => ({
    status: 'online',
    isForeground: true,
    refreshError: null,
  }));
}
