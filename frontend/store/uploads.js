import { createSlice } from '@reduxjs/toolkit';

/**
 * Files that the server has yet to accept, oldest first. An entry is `{ id, type, fields, name, mimeType }`: the
 * id and type of the record that it will become, and the form's fields. One with a `refusal` waits for its author.
 */
const uploads = createSlice({
  name: 'uploads',
  initialState: { entries: [], sending: null },
  reducers: {
    uploadQueued(state, { payload }) {
      state.entries.push(payload);
    },
    /** `{ id, progress }`, or null when nothing is on its way. */
    uploadProgressed(state, { payload }) {
      state.sending = payload;
    },
    /** With no `refusal`, it is to be tried again. */
    uploadJudged(state, { payload: { id, refusal } }) {
      const entry = state.entries.find((other) => other.id === id);
      if (entry) entry.refusal = refusal;
    },
    uploadLeft(state, { payload }) {
      state.entries = state.entries.filter(({ id }) => id !== payload.id);
    },
  },
});

export const uploadsReducer = uploads.reducer;
export const { uploadQueued, uploadProgressed, uploadJudged, uploadLeft } = uploads.actions;
