import { createSlice } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOnline: true, isRealtimeConnected: false },
  reducers: {
    onlineStatusChanged(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
    realtimeStatusChanged(state, { payload: isConnected }) {
      state.isRealtimeConnected = isConnected;
    },
  },
});

export const { onlineStatusChanged, realtimeStatusChanged } = connectionSlice.actions;

/** False from a failed request or a lost network until the API next responds. */
export const selectIsOnline = (state) => state.connection.isOnline;
export const selectIsRealtimeConnected = (state) =>
  state.connection.isOnline && state.connection.isRealtimeConnected;
