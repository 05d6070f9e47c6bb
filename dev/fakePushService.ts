import type { PushMessage, PushService } from '../src/adapters/pushService';

export interface FakePushService extends PushService {
  isRegistered: () => boolean;
  /** Delivers `messages` in order. Like a real service, it drops them while unregistered. */
  emitMessages: (...messages: PushMessage[]) => void;
}

export function createFakePushService(
  pushToken: string | null = 'fake-push-token',
): FakePushService {
  const handlers = new Set<(message: PushMessage) => void>();
  let isRegistered = false;
  return {
    isRegistered: () => isRegistered,
    register() {
      isRegistered = true;
      return Promise.resolve(pushToken);
    },
    unregister() {
      isRegistered = false;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    emitMessages(...messages) {
      if (!isRegistered) return;
      for (const message of messages) handlers.forEach((handler) => handler(message));
    },
  };
}
