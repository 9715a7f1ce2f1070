import { coalesceCalls } from '../../lib/concurrency';
import { logStorageFailure } from '../storage/storageErrors';
import { createRetryTimer } from './timers';

const FINAL_FAILURE_KINDS = ['unauthorized', 'rejected'];

/**
 * Revokes the stored tokens of signed-out sessions, with retries until `signal` aborts. The server
 * keeps sending a member's pushes to this phone until their session is revoked.
 */
export function startSessionRevoker({ apiClient, sessionStorage, services }, signal) {
  const requestRevocation = coalesceCalls(() => revokeTokens().catch(logStorageFailure));
  const retryTimer = createRetryTimer(requestRevocation, signal);

  async function revokeTokens() {
    for (const token of await sessionStorage.loadUnrevokedTokens()) {
      const { error } = await apiClient.sendRequest({ method: 'POST', url: '/auth/logout', token });
      if (error && !FINAL_FAILURE_KINDS.includes(error.kind)) {
        retryTimer.schedule(error.retryAfterSeconds * 1000);
        return;
      }
      await sessionStorage.removeUnrevokedToken(token);
    }
  }

  signal.addEventListener('abort', services.network.subscribeToConnectivity(requestRevocation));
  requestRevocation();
}
