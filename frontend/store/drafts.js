import { createSlice } from '@reduxjs/toolkit';

/** What a member has typed and not sent, by conversation, and the language that they pick replies in. */
const drafts = createSlice({
  name: 'drafts',
  initialState: { byId: {}, readingLanguage: null },
  reducers: {
    draftKept(state, { payload: { id, draft } }) {
      if (draft) state.byId[id] = draft;
      else delete state.byId[id];
    },
    readingLanguageChosen(state, { payload }) {
      state.readingLanguage = payload;
    },
  },
});

export const draftsReducer = drafts.reducer;
export const { draftKept, readingLanguageChosen } = drafts.actions;
