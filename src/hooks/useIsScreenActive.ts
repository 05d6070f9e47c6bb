import { useIsFocused } from 'expo-router';
import { useConnection } from './useConnection';
import { useSession } from './useSession';

/** True for the focused screen of an unlocked app in the foreground. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useConnection((connection) => connection.isForeground);
  const isUnlocked = useSession((session) => session.status === 'signedIn');
  return isFocused && isForeground && isUnlocked;
}
