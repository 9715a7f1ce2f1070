const STORAGE_FAILURE_MESSAGE =
  'Couldn’t save on this phone. Free up some storage space and try again.';

/** For a write that the user is waiting on: rejects with a message in their words. */
export function throwStorageError(cause) {
  throw new Error(STORAGE_FAILURE_MESSAGE, { cause });
}

/** For an operation whose data a later pull or replay restores. */
export function logStorageFailure(error) {
  console.warn(`Device storage operation failed: ${error.message}`);
}
