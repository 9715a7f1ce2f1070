import { createSlice } from '@reduxjs/toolkit';
import { sessionStarted } from './sessionSlice';

export const pushSlice = createSlice({
  name: 'push',
  initialState: { permission: null, registeredToken: null },
  reducers: {
    pushPermissionChanged(state, { payload: permission }) {
      state.permission = permission;
    },
    pushTokenRegistered(state, { payload: pushToken }) {
      state.registeredToken = pushToken;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionStarted, (state) => {
      state.registeredToken = null;
    });
  },
});

export const { pushPermissionChanged, pushTokenRegistered } = pushSlice.actions;

/** @returns {'granted' | 'undetermined' | 'denied' | null} Null until it has been read. */
export const selectPushPermission = (state) => state.push.permission;
