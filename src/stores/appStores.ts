import type { Language } from '../../server/src/rules/enums';
import { createConnectionStore, type ConnectionStore } from './connectionStore';
import { createPendingOpStore, type PendingOpStore } from './pendingOpStore';
import { createPilgrimCacheStore, type PilgrimCacheStore } from './pilgrimCacheStore';
import { createPreferencesStore, type PreferencesStore } from './preferencesStore';
import { createSessionStore, type SessionStore } from './sessionStore';
import { createTaskCacheStore, type TaskCacheStore } from './taskCacheStore';

export interface AppStores {
  connection: ConnectionStore;
  pendingOps: PendingOpStore;
  pilgrimCache: PilgrimCacheStore;
  preferences: PreferencesStore;
  session: SessionStore;
  taskCache: TaskCacheStore;
}

export function createAppStores(deviceLanguage: Language): AppStores {
  return {
    connection: createConnectionStore(),
    pendingOps: createPendingOpStore(),
    pilgrimCache: createPilgrimCacheStore(),
    preferences: createPreferencesStore(deviceLanguage),
    session: createSessionStore(),
    taskCache: createTaskCacheStore(),
  };
}
