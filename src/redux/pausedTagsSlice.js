import { createSlice } from '@reduxjs/toolkit';

/** The query tags of hidden screens. A tag is 'stale' once it has missed a refetch, else 'fresh'. */
export const pausedTagsSlice = createSlice({
  name: 'pausedTags',
  initialState: {},
  reducers: {
    tagPaused(state, { payload: tag }) {
      state[tag] ??= 'fresh';
    },
    tagRefetchDeferred(state, { payload: tag }) {
      state[tag] = 'stale';
    },
    tagResumed(state, { payload: tag }) {
      delete state[tag];
    },
  },
});

export const { tagPaused, tagRefetchDeferred, tagResumed } = pausedTagsSlice.actions;

export const selectPausedTags = (state) => Object.keys(state.pausedTags);
export const selectIsTagStale = (state, tag) => state.pausedTags[tag] === 'stale';
