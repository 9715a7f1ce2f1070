import { createSlice } from '@reduxjs/toolkit';

export const pushSlice = createSlice({
  name: 'push',
  initialState: { permission: null },
  reducers: {
    pushPermissionChanged(state, { payload: permission }) {
      state.permission = permission;
    },
  },
});

export const { pushPermissionChanged } = pushSlice.actions;

/** @returns {'granted' | 'undetermined' | 'denied' | null} Null until it has been read. */
export const selectPushPermission = (state) => state.push.permission;
/** The device token to which the server sends the member's pushes. */
export const selectRegisteredPushToken = (state) => state.session.member?.pushToken;
