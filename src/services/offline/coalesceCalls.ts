import { Mutex } from 'async-mutex';

/**
 * Wraps `task` so that runs never overlap. Calls made during a run share one follow-up run, so
 * every caller awaits a run that started after its call.
 */
export function coalesceCalls(task: () => Promise<void>, mutex = new Mutex()): () => Promise<void> {
  let nextRun: Promise<void> | null = null;
  return () => {
    nextRun ??= mutex.runExclusive(() => {
      nextRun = null;
      return task();
    });
    return nextRun;
  };
}
