/** Returns a function that runs async tasks one at a time, in the order of the calls. */
export function createSerialQueue() {
  let lastTask = Promise.resolve();
  return function enqueueTask(runTask) {
    lastTask = lastTask.then(runTask, runTask);
    return lastTask;
  };
}

/**
 * Wraps an async task so that its runs never overlap. All calls made during a run share one
 * further run, so each call resolves after a run that started no earlier than the call.
 */
export function coalesceCalls(runTask) {
  const enqueueTask = createSerialQueue();
  let nextRun = null;
  return function requestRun() {
    nextRun ??= enqueueTask(() => {
      nextRun = null;
      return runTask();
    });
    return nextRun;
  };
}

/** Resolves in a later task, so that pending renders and touches are handled first. */
export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve));
}
