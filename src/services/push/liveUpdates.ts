import { createI18n } from '../../i18n/createI18n';
import { selectActiveStaff, type SessionState } from '../../stores/sessionStore';
import type { SyncService } from '../offline/syncService';
import type { ServiceDependencies } from '../serviceDependencies';
import { createPushMessageHandler } from './pushMessageHandler';

/** Push is an enhancement: after any failure, polling still keeps the screens current. */
const ignoreFailure = (): undefined => undefined;

function selectActiveToken(session: SessionState): string | null {
  return selectActiveStaff(session) && session.token;
}

/** Keeps the phone registered for push while someone is signed in. Returns the stop functions. */
export function startLiveUpdates(
  dependencies: ServiceDependencies,
  sync: SyncService,
): (() => void)[] {
  const { api, device, stores } = dependencies;
  const getActiveToken = (): string | null => selectActiveToken(stores.session.getState());
  const pushService = device.createPushService(getActiveToken);
  let reportedPushToken: string | null | undefined;

  async function registerDevice(): Promise<void> {
    const pushToken = await pushService.register();
    if (pushToken === reportedPushToken || !getActiveToken()) return;
    await api.setPushToken({ pushToken });
    reportedPushToken = pushToken;
  }

  function startDelivery(): void {
    const { t } = createI18n(stores.preferences.getState().language);
    reportedPushToken = undefined;
    device.systemBanners.requestPermission(t('notifications.channelName')).catch(ignoreFailure);
    registerDevice().catch(ignoreFailure);
  }

  function stopDelivery(): void {
    pushService.unregister();
    device.systemBanners.dismissBanners().catch(ignoreFailure);
  }

  const stopFunctions = [
    pushService.unregister,
    pushService.onMessage(createPushMessageHandler(dependencies, sync)),
    stores.session.subscribe((session, previousSession) => {
      const token = selectActiveToken(session);
      if (token === selectActiveToken(previousSession)) return;
      if (token) startDelivery();
      else stopDelivery();
    }),
    stores.connection.subscribe(({ isForeground }, previousConnection) => {
      const hasReturned = isForeground && !previousConnection.isForeground;
      if (hasReturned && getActiveToken()) registerDevice().catch(ignoreFailure);
    }),
  ];
  if (getActiveToken()) startDelivery();
  return stopFunctions;
}
