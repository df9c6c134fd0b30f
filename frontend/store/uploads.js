import { createSlice } from '@reduxjs/toolkit';

/**
 * Files that the server has yet to accept, oldest first. An entry is `{ id, type, fields, name, mimeType }`: the
 * id and type of the record that it will become, and the form's fields. One with a `refusal` waits for its author,
 * and so does one that `isDraft`. With `changesOthers`, it stays until the other records that it changed are pulled.
 */
const uploads = createSlice({
  name: 'uploads',
  initialState: { entries: [], sending: null },
  reducers: {
    uploadQueued(state, { payload }) {
      state.entries.push(payload);
    },
    /** Releases a draft for sending, with more form `fields`. */
    uploadSubmitted(state, { payload: { id, fields, submittedAt } }) {
      const entry = state.entries.find((other) => other.id === id);
      if (entry)
        Object.assign(entry, { isDraft: false, submittedAt, fields: { ...entry.fields, ...fields } });
    },
    /** `{ id, progress }`, or null when nothing is on its way. */
    uploadProgressed(state, { payload }) {
      state.sending = payload;
    },
    /** With no `refusal`, its author has confirmed that it is to be tried again. */
    uploadJudged(state, { payload: { id, refusal } }) {
      const entry = state.entries.find((other) => other.id === id);
      if (entry) Object.assign(entry, { refusal, isConfirmed: !refusal });
    },
    uploadLeft(state, { payload }) {
      state.entries = state.entries.filter(({ id }) => id !== payload.id);
    },
  },
});

export const uploadsReducer = uploads.reducer;
export const { uploadQueued, uploadSubmitted, uploadProgressed, uploadJudged, uploadLeft } = uploads.actions;
