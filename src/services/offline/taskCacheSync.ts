import { requestAllPages } from '../../api/pagination';
import { deleteTaskCache, readTaskCache, writeTaskCache } from '../../persistence/taskCacheStorage';
import { selectActiveStaff } from '../../stores/sessionStore';
import type { ServiceDependencies } from '../serviceDependencies';
import type { OfflineCache } from './syncService';

/** Keeps the signed-in staff member's open tasks readable offline. */
export function createTaskCacheSync({ api, records, stores }: ServiceDependencies): OfflineCache {
  const store = stores.taskCache;
  return {
    getRefreshedAtMs: () => store.getState().refreshedAtMs,
    async loadCache() {
      store.setState((await readTaskCache(records)) ?? store.getInitialState());
    },
    async refreshCache() {
      const assigneeId = selectActiveStaff(stores.session.getState())?.id;
      if (!assigneeId) return;
      const refreshedAtMs = Date.now();
      const { data: tasks } = await requestAllPages((page) =>
        api.listTasks({ ...page, assigneeId, isOpen: true }),
      );
      await writeTaskCache(records, { tasks, refreshedAtMs });
      store.setState({ tasks, refreshedAtMs });
    },
    async purgeCache() {
      store.setState(store.getInitialState());
      await deleteTaskCache(records);
    },
  };
}
