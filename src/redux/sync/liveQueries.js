import { baseApi, LIVE_TAG } from '../../api/baseApi';

/** Refetches the live queries that a mounted screen uses, and resolves when they have settled. */
export function refetchLiveQueries() {
  return async (dispatch) => {
    const waitForRunningQueries = () =>
      Promise.all(dispatch(baseApi.util.getRunningQueriesThunk()));

    dispatch(baseApi.util.invalidateTags([LIVE_TAG]));
    await waitForRunningQueries();
    // A query that was already running is refetched only after it settles.
    await waitForRunningQueries();
  };
}
