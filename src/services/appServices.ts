import { QueryClient } from '@tanstack/react-query';
import type { DeviceServices } from '../adapters/deviceServices';
import { createApiClient } from '../api/client';
import { selectLanguage } from '../domain/preferences';
import { createRecordStore } from '../persistence/recordStore';
import { createAppStores } from '../stores/appStores';
import { createIssueCacheSync, createTaskCacheSync } from './offline/listCacheSync';
import { createPendingOpQueue, type PendingOpQueue } from './offline/pendingOpQueue';
import { createPilgrimCacheSync } from './offline/pilgrimCacheSync';
import { createServerClock } from './offline/serverClock';
import { createSyncService, type SyncService } from './offline/syncService';
import { startSyncTriggers } from './offline/syncTriggers';
import { startLiveUpdates } from './push/liveUpdates';
import type { ServiceDependencies } from './serviceDependencies';
import { startAutoLock } from './session/autoLock';
import { createPreferencesService, type PreferencesService } from './session/preferencesService';
import { createSessionService, type SessionService } from './session/sessionService';

export interface AppServices extends ServiceDependencies {
  preferences: PreferencesService;
  queue: PendingOpQueue;
  session: SessionService;
  sync: SyncService;
  /** Reads stored state; the session leaves `restoring` last. Rejects if storage cannot be listed. */
  restoreState: () => Promise<void>;
  /** Starts timers and listeners, and returns the function that stops them. */
  startBackgroundWork: () => () => void;
}

/** Builds one phone's services. Nothing is shared between calls, so a test can run several phones. */
export function createAppServices(device: DeviceServices): AppServices {
  const stores = createAppStores(selectLanguage(device.localization.getLanguageTags()));
  const records = createRecordStore(device);
  const clock = createServerClock(records);
  // Request outcomes decide what is offline, and polling is the retry.
  const queryClient = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false } },
  });
  const { api, abortRequests } = createApiClient({
    apiUrl: device.apiUrl,
    httpTransport: device.httpTransport,
    getToken: () => stores.session.getState().token,
    onConnectionStatus: (status) => stores.connection.setState({ status }),
    onUnauthorized: () => void session.expireSession(),
  });

  const dependencies: ServiceDependencies = { api, clock, device, queryClient, records, stores };
  const preferences = createPreferencesService(dependencies);
  const queue = createPendingOpQueue(dependencies);
  const session = createSessionService(dependencies, clearSessionData);
  const sync = createSyncService(dependencies, queue, [
    createPilgrimCacheSync(dependencies, session.updateStaff),
    createTaskCacheSync(dependencies),
    createIssueCacheSync(dependencies),
  ]);

  function clearSessionData(): Promise<void> {
    abortRequests();
    queryClient.clear();
    return sync.purgeCaches();
  }

  return {
    ...dependencies,
    preferences,
    queue,
    session,
    sync,
    async restoreState() {
      device.filePicker.deleteLeftoverFiles();
      device.fileSharing.deleteLeftoverFiles();
      await Promise.all([
        preferences.loadPreferences(),
        clock.loadOffset(),
        queue.loadPendingOps(),
        sync.loadCaches(),
      ]);
      await session.restoreSession();
    },
    startBackgroundWork() {
      const stopFunctions = [
        ...startSyncTriggers(dependencies, sync),
        ...startLiveUpdates(dependencies, sync),
        startAutoLock(device.appLifecycle, session.lockSession),
        preferences.startLanguageReporting(),
        queue.cancelRetry,
      ];
      return () => stopFunctions.forEach((stop) => stop());
    },
  };
}
