const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;
const MAX_JITTER_RATIO = 0.25;

/** Schedules `runRetry` with exponential backoff until `signal` aborts. */
export function createRetryTimer(runRetry, signal) {
  let timeoutId = null;
  let retryCount = 0;

  function cancel() {
    clearTimeout(timeoutId);
    timeoutId = null;
  }
  signal.addEventListener('abort', cancel);

  return {
    isScheduled: () => timeoutId !== null,

    schedule(minimumDelayMs = 0) {
      cancel();
      if (signal.aborted) return;

      const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** retryCount, MAX_BACKOFF_MS);
      // Jitter spreads out a team's phones when the server comes back.
      const delayMs = Math.max(backoffMs, minimumDelayMs) * (1 + Math.random() * MAX_JITTER_RATIO);
      retryCount += 1;
      timeoutId = setTimeout(() => {
        timeoutId = null;
        runRetry();
      }, delayMs);
    },

    reset() {
      cancel();
      retryCount = 0;
    },
  };
}

/** Runs the first call at once, and all calls of the following interval as one call at its end. */
export function throttleCalls(runTask, intervalMs, signal) {
  let timeoutId = null;
  let hasDeferredCall = false;
  signal.addEventListener('abort', () => clearTimeout(timeoutId));

  return function requestRun() {
    hasDeferredCall = timeoutId !== null;
    if (hasDeferredCall) return;

    timeoutId = setTimeout(() => {
      timeoutId = null;
      if (hasDeferredCall) requestRun();
    }, intervalMs);
    runTask();
  };
}
