import { createSelector } from '@reduxjs/toolkit';
import { applySupplyWrite, isSupplyType } from '#domain/rules/supplies/index.js';
import { indexRecords, openLedger, SupplyError } from '#domain/rules/supplies/ledger.js';

const indexOf = (name) =>
  createSelector(
    (state) => state.records.buckets[name],
    (buckets) => indexRecords(Object.values(buckets).flatMap((bucket) => Object.values(bucket))),
  );

const markWaiting = ({ changes }) =>
  new Map([...changes].map(([id, record]) => [id, record && { ...record, waiting: true }]));

/**
 * What the waiting writes do to the stock and the list, by the server's own rules: one write may change several
 * records of either type. Gives the changed records by type and id, with null for one that goes.
 */
export const selectSuppliesOverlay = createSelector(
  indexOf('stockItems'),
  indexOf('shoppingItems'),
  (state) => state.outbox.entries,
  (state) => state.account.memberId,
  (stock, shopping, entries, memberId) => {
    const waiting = entries.filter((entry) => isSupplyType(entry.type) && !entry.refusal);
    if (waiting.length === 0) return undefined;
    const ledger = openLedger(stock, shopping);
    for (const entry of waiting) {
      try {
        applySupplyWrite(ledger, { ...entry, memberId, at: entry.changedAt });
      } catch (error) {
        // The server will refuse it too, and its reason is shown then.
        if (!(error instanceof SupplyError)) throw error;
      }
    }
    const changed = Object.entries(ledger).filter(([, overlay]) => overlay.changes.size > 0);
    return Object.fromEntries(changed.map(([name, overlay]) => [name, markWaiting(overlay)]));
  },
);
