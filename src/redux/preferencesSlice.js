import { createSlice } from '@reduxjs/toolkit';
import { sessionStarted } from './sessionSlice';

const initialState = {
  appearance: 'system',
  // The fields below belong to this member, and reset when another one signs in.
  memberId: null,
  lastVisitAt: null,
  lastAnnouncedAt: null,
  dismissedPrompts: {},
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesRestored(state, { payload: preferences }) {
      Object.assign(state, preferences);
    },
    appearanceChanged(state, { payload: appearance }) {
      state.appearance = appearance;
    },
    visitRecorded(state, { payload: visitedAt }) {
      state.lastVisitAt = visitedAt;
    },
    notificationsAnnounced(state, { payload: newestCreatedAt }) {
      state.lastAnnouncedAt = newestCreatedAt;
    },
    promptDismissed(state, { payload: promptName }) {
      state.dismissedPrompts[promptName] = true;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionStarted, (state, { payload: { member } }) =>
      member.id === state.memberId
        ? state
        : { ...initialState, appearance: state.appearance, memberId: member.id },
    );
  },
});

export const {
  preferencesRestored,
  appearanceChanged,
  visitRecorded,
  notificationsAnnounced,
  promptDismissed,
} = preferencesSlice.actions;

/** @returns {'system' | 'light' | 'dark'} */
export const selectAppearance = (state) => state.preferences.appearance;
export const selectLastVisitAt = (state) => state.preferences.lastVisitAt;
export const selectLastAnnouncedAt = (state) => state.preferences.lastAnnouncedAt;
export const selectIsPromptDismissed = (state, promptName) =>
  promptName in state.preferences.dismissedPrompts;
