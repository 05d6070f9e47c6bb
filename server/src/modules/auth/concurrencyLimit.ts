export type LimitedRunner = <TResult>(callback: () => Promise<TResult>) => Promise<TResult>;

/** Returns a function that runs at most `maxCount` callbacks at a time, in call order. */
export function createConcurrencyLimit(maxCount: number): LimitedRunner {
  const waitingResolvers: (() => void)[] = [];
  let runningCount = 0;
  return async (callback) => {
    if (runningCount < maxCount) runningCount++;
    else await new Promise<void>((resolve) => waitingResolvers.push(resolve));
    try {
      return await callback();
    } finally {
      const resumeNext = waitingResolvers.shift();
      if (resumeNext) resumeNext();
      else runningCount--;
    }
  };
}
