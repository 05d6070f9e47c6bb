import { useStore } from 'zustand';
import type { ConnectionState } from '../stores/connectionStore';
import { useAppServices } from './useAppServices';

export function useConnection<TValue>(selector: (connection: ConnectionState) => TValue): TValue {
  return useStore(useAppServices().stores.connection, selector);
}
