import { isRejectedOp } from '../../domain/pendingOps';
import { selectActiveStaff } from '../../stores/sessionStore';
import type { ServiceDependencies } from '../serviceDependencies';
import type { SyncService } from './syncService';

export const REFRESH_INTERVAL_MS = 30_000;

/** Synchronizes on sign-in, reconnection, return to the foreground and a timer. Returns the stop functions. */
export function startSyncTriggers(
  { device, queryClient, stores }: ServiceDependencies,
  sync: SyncService,
): (() => void)[] {
  function synchronizeInForeground(): void {
    if (stores.connection.getState().isForeground) void sync.synchronize();
  }

  stores.connection.setState({ isForeground: device.appLifecycle.isActive() });
  const intervalId = setInterval(synchronizeInForeground, REFRESH_INTERVAL_MS);
  return [
    () => clearInterval(intervalId),
    () => stores.connection.setState({ isForeground: false }),
    device.networkStatus.onChange(synchronizeInForeground),
    device.appLifecycle.onChange((state) => {
      stores.connection.setState({ isForeground: state === 'active' });
      synchronizeInForeground();
    }),
    stores.session.subscribe((session, previousSession) => {
      if (selectActiveStaff(session) && !selectActiveStaff(previousSession))
        synchronizeInForeground();
    }),
    // A rejection shows that the cache is out of date.
    stores.pendingOps.subscribe(({ ops }, previousState) => {
      if (ops.filter(isRejectedOp).length > previousState.ops.filter(isRejectedOp).length)
        void sync.refreshCaches();
    }),
    stores.connection.subscribe(({ status }, previousConnection) => {
      if (status !== 'online' || previousConnection.status === 'online') return;
      void queryClient.refetchQueries(
        { type: 'active', predicate: (query) => query.state.status === 'error' },
        { cancelRefetch: false },
      );
    }),
  ];
}
