import { coalesceCalls } from '../../lib/concurrency';
import { selectLeadAliases } from '../collectionSelectors';
import { findRelatedMutations } from '../mutationDependencies';
import { selectFailedMutations, selectPendingMutations } from '../outboxSlice';
import { updateMutation } from '../outboxThunks';
import { createRetryTimer } from './timers';

const MAX_SERVER_ERROR_COUNT = 5;
const BLOCKED_MESSAGE = 'This depends on an earlier change that couldn’t be saved.';

/** Sends pending mutations one at a time, in order. `onRetryDue` is called when a backoff ends. */
export function createOutboxSender({ store, apiClient, signal, onRetryDue }) {
  const flushOutbox = coalesceCalls(sendPendingMutations);
  const retryTimer = createRetryTimer(onRetryDue, signal);

  /** Resolves to the number of mutations that left the pending status. */
  async function sendPendingMutations() {
    let settledCount = 0;
    while (!signal.aborted) {
      const [mutation] = selectPendingMutations(store.getState());
      if (!mutation || !(await sendMutation(mutation))) break;
      settledCount += 1;
    }
    return settledCount;
  }

  /** Resolves to false if the mutation is still pending, and so blocks the ones after it. */
  async function sendMutation(mutation) {
    if (hasFailedPrerequisite(store.getState(), mutation)) {
      store.dispatch(updateMutation(mutation, { status: 'failed', errorMessage: BLOCKED_MESSAGE }));
      return true;
    }

    const request = { ...mutation.request, idempotencyKey: mutation.id };
    const { error } = await apiClient.sendRequest(request, signal);
    if (signal.aborted) return false;

    const changes = getMutationChanges(mutation, error);
    if (changes) store.dispatch(updateMutation(mutation, changes));

    const isSettled = Boolean(changes?.status);
    if (isSettled) retryTimer.reset();
    else retryTimer.schedule(error.retryAfterSeconds * 1000);
    return isSettled;
  }

  return { flushOutbox, isBackingOff: retryTimer.isScheduled };
}

function hasFailedPrerequisite(state, mutation) {
  const earlierFailures = selectFailedMutations(state).filter(
    (failed) => failed.sequenceNumber < mutation.sequenceNumber,
  );
  return findRelatedMutations(mutation, earlierFailures, selectLeadAliases(state)).length > 0;
}

/** Returns null for a failure that is retried without limit. */
function getMutationChanges(mutation, error) {
  if (!error) return { status: 'acknowledged' };
  if (error.kind === 'rejected') return { status: 'rejected', errorMessage: joinMessages(error) };
  if (error.kind !== 'server') return null;

  const serverErrorCount = mutation.serverErrorCount + 1;
  return serverErrorCount < MAX_SERVER_ERROR_COUNT
    ? { serverErrorCount }
    : { serverErrorCount, status: 'failed', errorMessage: error.message };
}

// The form is closed by now, so its field errors are shown as part of the message.
function joinMessages({ message, fields }) {
  const fieldMessages = Object.values(fields);
  return fieldMessages.length > 0 ? fieldMessages.join(' ') : message;
}
