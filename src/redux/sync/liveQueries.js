import { baseApi, BOARD_TAG, LIVE_TAGS } from '../../api/baseApi';
import { selectAcknowledgedMutations } from '../outboxSlice';
import {
  selectIsTagStale,
  selectPausedTags,
  tagRefetchDeferred,
  tagResumed,
} from '../pausedTagsSlice';

function selectDeferredTags(state) {
  // A write is about to leave the outbox, and a board without its result would show it undone.
  const hasLeadWrite = selectAcknowledgedMutations(state).some(({ effects }) =>
    effects.some((effect) => effect.collection === 'leads'),
  );
  return selectPausedTags(state).filter((tag) => !(tag === BOARD_TAG && hasLeadWrite));
}

/** Refetches the live queries that a mounted screen uses, and resolves when they have settled. */
export function refetchLiveQueries() {
  return async (dispatch, getState) => {
    const waitForRunningQueries = () =>
      Promise.all(dispatch(baseApi.util.getRunningQueriesThunk()));

    const deferredTags = selectDeferredTags(getState());
    for (const tag of deferredTags) dispatch(tagRefetchDeferred(tag));
    dispatch(baseApi.util.invalidateTags(LIVE_TAGS.filter((tag) => !deferredTags.includes(tag))));
    await waitForRunningQueries();
    // A query that was already running is refetched only after it settles.
    await waitForRunningQueries();
  };
}

/** Ends the pause of `tag`, and refetches its queries if they missed a refetch. */
export function resumeLiveQueries(tag) {
  return (dispatch, getState) => {
    const isStale = selectIsTagStale(getState(), tag);
    dispatch(tagResumed(tag));
    if (isStale) dispatch(baseApi.util.invalidateTags([tag]));
  };
}
