import type { QueryKey } from '@tanstack/react-query';
import type { PushedNotification } from '../../../server/src/rules/liveMessages';
import type { PushMessage } from '../../adapters/pushService';
import { QUERY_SCOPES } from '../../api/queryScopes';
import { selectActiveStaff } from '../../stores/sessionStore';
import { coalesceCalls } from '../offline/coalesceCalls';
import { refreshCachedFlight } from '../offline/refreshCachedFlight';
import type { SyncService } from '../offline/syncService';
import { restartQueries } from '../restartQueries';
import type { ServiceDependencies } from '../serviceDependencies';
import { buildBanner } from './buildBanner';

/** Returns the handler that shows a message's banner and refreshes the data that it concerns. */
export function createPushMessageHandler(
  dependencies: ServiceDependencies,
  sync: SyncService,
): (message: PushMessage) => void {
  const { device, queryClient, stores } = dependencies;
  // Coalesced, so that a burst of messages costs two requests and not one each.
  const createRefetch = (queryKey: QueryKey): (() => Promise<void>) =>
    coalesceCalls(() => restartQueries(queryClient, { queryKey }));
  const refetchTasks = createRefetch([QUERY_SCOPES.tasks]);
  const refetchMeetings = createRefetch([QUERY_SCOPES.meetings]);
  const refetchAllQueries = createRefetch([]);

  function refreshEverything(): void {
    void refetchAllQueries();
    if (stores.connection.getState().isForeground) void sync.synchronize();
  }

  /** An alert to everyone must not make every phone refresh its whole cache in the same second. */
  function refreshAfterNotification({ category, targetType, targetId }: PushedNotification): void {
    if (targetType === 'pilgrim') return refreshEverything();
    void refetchAllQueries();
    if (category === 'flight' && targetId) void refreshCachedFlight(dependencies, targetId);
  }

  function showBanner(notification: PushedNotification): void {
    const banner = buildBanner(notification, stores.preferences.getState().language);
    // The list shows the notification even if the system refuses the banner.
    device.systemBanners.showBanner(banner).catch(() => undefined);
  }

  return (message) => {
    const staffId = selectActiveStaff(stores.session.getState())?.id;
    if (!staffId) return;
    switch (message.type) {
      case 'notification':
        if (message.notification.senderId !== staffId) showBanner(message.notification);
        refreshAfterNotification(message.notification);
        break;
      case 'catchUp':
        refreshEverything();
        break;
      case 'tasksChanged':
        void refetchTasks();
        if (message.assigneeIds.includes(staffId)) void sync.refreshCaches();
        break;
      case 'meetingsChanged':
        void refetchMeetings();
    }
  };
}
