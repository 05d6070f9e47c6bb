import { requestAllPages } from '../../api/pagination';
import { deleteListCache, readListCache, writeListCache } from '../../persistence/listCacheStorage';
import type { RecordStore } from '../../persistence/recordStore';
import type { ListCacheStore } from '../../stores/listCacheStore';
import { selectActiveStaff } from '../../stores/sessionStore';
import type { ServiceDependencies } from '../serviceDependencies';
import type { OfflineCache } from './syncService';

function createListCacheSync<TItem>(
  records: RecordStore,
  keyPrefix: string,
  store: ListCacheStore<TItem>,
  downloadItems: () => Promise<TItem[]>,
): OfflineCache {
  return {
    getRefreshedAtMs: () => store.getState().refreshedAtMs,
    async loadCache() {
      store.setState((await readListCache<TItem>(records, keyPrefix)) ?? store.getInitialState());
    },
    async refreshCache() {
      const cache = { refreshedAtMs: Date.now(), items: await downloadItems() };
      await writeListCache(records, keyPrefix, cache);
      store.setState(cache);
    },
    async purgeCache() {
      store.setState(store.getInitialState());
      await deleteListCache(records, keyPrefix);
    },
  };
}

/** Keeps the signed-in staff member's open tasks readable offline. */
export function createTaskCacheSync({ api, records, stores }: ServiceDependencies): OfflineCache {
  return createListCacheSync(records, 'taskCache/', stores.taskCache, async () => {
    const assigneeId = selectActiveStaff(stores.session.getState())?.id;
    if (!assigneeId) return [];
    return (await requestAllPages((page) => api.listTasks({ ...page, assigneeId, isOpen: true })))
      .data;
  });
}

/** Keeps the newest page of open issues readable offline. Refresh it after the pilgrim cache, whose count it reads. */
export function createIssueCacheSync({ api, records, stores }: ServiceDependencies): OfflineCache {
  return createListCacheSync(records, 'issueCache/', stores.issueCache, async () => {
    if (stores.pilgrimCache.getState().manifest?.day.openIssueCount === 0) return [];
    return (await api.listIssues()).data.items;
  });
}
