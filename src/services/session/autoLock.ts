import { MINUTE_MS } from '../../../server/src/rules/operationalDay';
import type { AppLifecycle } from '../../adapters/appLifecycle';

const AUTO_LOCK_TIMEOUT_MS = 5 * MINUTE_MS;

/** Calls `lockSession` when the app returns after the timeout in the background. Returns the stop function. */
export function startAutoLock(appLifecycle: AppLifecycle, lockSession: () => void): () => void {
  let backgroundedAtMs: number | null = null;
  return appLifecycle.onChange((state) => {
    if (state === 'background') {
      backgroundedAtMs ??= Date.now();
      return;
    }
    // The absolute value also locks when the phone's clock was set back.
    if (
      backgroundedAtMs !== null &&
      Math.abs(Date.now() - backgroundedAtMs) >= AUTO_LOCK_TIMEOUT_MS
    )
      lockSession();
    backgroundedAtMs = null;
  });
}
