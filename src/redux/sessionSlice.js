import { createSlice } from '@reduxjs/toolkit';
import { hasEqualJson } from '../lib/json';

const initialState = {
  status: 'restoring',
  token: null,
  member: null,
  team: null,
  capabilities: { realtimeUrl: null, telephonyConnected: false, pushConnected: false },
  isExpired: false,
  unsentWriteCount: 0,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(_state, { payload: { token, member, team, capabilities } }) {
      return {
        ...initialState,
        status: 'signedIn',
        token,
        member,
        team,
        capabilities: capabilities ?? initialState.capabilities,
      };
    },
    sessionUpdated(state, { payload }) {
      // A response can arrive after sign-out, or after another member has signed in.
      const hasOtherId = (field) => payload[field] && payload[field].id !== state[field]?.id;
      if (['member', 'team'].some(hasOtherId)) return;

      for (const field of ['member', 'team', 'capabilities']) {
        // Sync pages repeat these objects, and a new reference would re-render every screen.
        if (payload[field] && !hasEqualJson(payload[field], state[field])) {
          state[field] = payload[field];
        }
      }
    },
    sessionEnded(_state, { payload: { isExpired } }) {
      return { ...initialState, status: 'signedOut', isExpired };
    },
    unsentWritesCounted(state, { payload: unsentWriteCount }) {
      state.unsentWriteCount = unsentWriteCount;
    },
  },
});

export const { sessionStarted, sessionUpdated, sessionEnded, unsentWritesCounted } =
  sessionSlice.actions;

/** @returns {'restoring' | 'signedOut' | 'signedIn'} */
export const selectSessionStatus = (state) => state.session.status;
export const selectToken = (state) => state.session.token;
/** @returns {import('../api/schema').components['schemas']['MemberResponse'] | null} */
export const selectMember = (state) => state.session.member;
/** @returns {import('../api/schema').components['schemas']['TeamResponse'] | null} */
export const selectTeam = (state) => state.session.team;
export const selectIsManager = (state) => state.session.member?.role === 'manager';
export const selectCapabilities = (state) => state.session.capabilities;
export const selectIsSessionExpired = (state) => state.session.isExpired;
/** While signed out: the number of writes on this device that wait for their member to sign in. */
export const selectUnsentWriteCount = (state) => state.session.unsentWriteCount;
