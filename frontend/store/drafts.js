import { createSlice } from '@reduxjs/toolkit';

/** What a member has typed and not sent, by conversation. */
const drafts = createSlice({
  name: 'drafts',
  initialState: { byId: {} },
  reducers: {
    draftKept(state, { payload: { id, draft } }) {
      if (draft) state.byId[id] = draft;
      else delete state.byId[id];
    },
  },
});

export const draftsReducer = drafts.reducer;
export const { draftKept } = drafts.actions;
