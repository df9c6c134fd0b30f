import { createSlice } from '@reduxjs/toolkit';

const change =
  (update) =>
  (state, { payload }) => {
    const entry = state.entries.find(({ key }) => key === payload.key);
    if (entry) Object.assign(entry, update(payload));
  };

/**
 * Writes that the server has yet to accept, oldest first. An entry is `{ key, type, id, verb, values, shown,
 * changedAt }`: `verb` is create, edit, remove or an action's name, `values` go to the server, and `shown` is
 * what else to draw meanwhile. One that is `held` or has a `refusal` waits for its author.
 */
const outbox = createSlice({
  name: 'outbox',
  initialState: { entries: [], lastChangedAt: 0, clockOffset: 0 },
  reducers: {
    writeQueued(state, { payload: { madeAt, ...entry } }) {
      // On the server's clock, and always rising, so that this device's later edit beats its earlier one.
      state.lastChangedAt = Math.max(madeAt + state.clockOffset, state.lastChangedAt + 1);
      state.entries.push({ ...entry, changedAt: new Date(state.lastChangedAt).toISOString() });
    },
    writeLeft(state, { payload }) {
      state.entries = state.entries.filter(({ key }) => key !== payload.key);
    },
    /** Giving up a record that never reached the server takes its later edits along. */
    writeDiscarded(state, { payload }) {
      const entry = state.entries.find(({ key }) => key === payload.key);
      const follows = (other) =>
        entry?.verb === 'create' && other.type === entry.type && other.id === entry.id;
      state.entries = state.entries.filter((other) => other !== entry && !follows(other));
    },
    writeRefused: change(({ message, fields }) => ({ refusal: { message, fields } })),
    writeHeld: change(({ reason }) => ({ held: reason })),
    writeReleased: change(() => ({ refusal: null, held: null, confirmed: true })),
    clockCompared(state, { payload: offset }) {
      // Small differences are the network's delay, and not worth saving.
      if (Math.abs(offset - state.clockOffset) < 1000) return;
      state.clockOffset = offset;
      if (state.entries.length === 0) state.lastChangedAt = 0;
    },
  },
});

export const outboxReducer = outbox.reducer;
export const {
  writeQueued,
  writeLeft,
  writeDiscarded,
  writeRefused,
  writeHeld,
  writeReleased,
  clockCompared,
} = outbox.actions;
