import { createSlice } from '@reduxjs/toolkit';

/** Every workspace that the signed-in person belongs to or is invited to. The sync feed covers only the open one. */
const memberships = createSlice({
  name: 'memberships',
  initialState: [],
  reducers: { membershipsReceived: (_, { payload }) => payload.memberships },
});

export const membershipsReducer = memberships.reducer;
export const { membershipsReceived } = memberships.actions;
