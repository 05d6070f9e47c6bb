import type { Language } from '../../server/src/rules/enums';
import type { Issue, Task } from '../api/generated/api';
import { createConnectionStore, type ConnectionStore } from './connectionStore';
import { createListCacheStore, type ListCacheStore } from './listCacheStore';
import { createPendingOpStore, type PendingOpStore } from './pendingOpStore';
import { createPilgrimCacheStore, type PilgrimCacheStore } from './pilgrimCacheStore';
import { createPreferencesStore, type PreferencesStore } from './preferencesStore';
import { createSessionStore, type SessionStore } from './sessionStore';

export interface AppStores {
  connection: ConnectionStore;
  issueCache: ListCacheStore<Issue>;
  pendingOps: PendingOpStore;
  pilgrimCache: PilgrimCacheStore;
  preferences: PreferencesStore;
  session: SessionStore;
  taskCache: ListCacheStore<Task>;
}

export function createAppStores(deviceLanguage: Language): AppStores {
  return {
    connection: createConnectionStore(),
    issueCache: createListCacheStore(),
    pendingOps: createPendingOpStore(),
    pilgrimCache: createPilgrimCacheStore(),
    preferences: createPreferencesStore(deviceLanguage),
    session: createSessionStore(),
    taskCache: createListCacheStore(),
  };
}
