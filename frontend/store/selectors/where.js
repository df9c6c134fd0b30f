import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { selectRecords } from './records';

/** For selectors that take the time. The default memoizer would keep a result for every tick of the clock. */
export const LAST_RESULT_ONLY = { memoize: lruMemoize, argsMemoize: lruMemoize };

/** Gives `(state, now)` → the records of a type that pass `test(record, now)`: the same array while they are the same. */
export const recordsWhere = (name, test) =>
  createSelector(
    (state) => selectRecords(state, name),
    (_, now) => now,
    (records, now) => records.filter((record) => test(record, now)),
    { ...LAST_RESULT_ONLY, memoizeOptions: { resultEqualityCheck: shallowEqual } },
  );
