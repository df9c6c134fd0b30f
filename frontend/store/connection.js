import { createSlice } from '@reduxjs/toolkit';
import { pageReceived } from './records';

const connection = createSlice({
  name: 'connection',
  initialState: { status: 'connecting', syncedAt: null, storageFull: false },
  reducers: {
    /** 'online' or 'offline'. */
    statusChanged(state, { payload }) {
      state.status = payload;
    },
    storageFullChanged(state, { payload }) {
      state.storageFull = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(pageReceived, (state, { payload }) => {
      state.syncedAt = payload.now;
    }),
});

export const connectionReducer = connection.reducer;
export const { statusChanged, storageFullChanged } = connection.actions;
