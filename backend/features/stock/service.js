import { stockItems } from '#domain/records/stock-items.js';
import { keepLatest } from '#domain/rules/merge.js';
import { applySupplyWrite } from '#domain/rules/supplies/index.js';
import { SupplyError } from '#domain/rules/supplies/ledger.js';
import { conflict, notFound } from '../../core/refusals.js';
import { loadLedger, resolveRecord, saveLedger } from './ledger.js';

/** The fields of an edit that no later edit has superseded. */
async function keepLatestFields(tx, type, id, values, changedAt) {
  const [row] = await tx.query(`select edit_times from ${type.table} where id = $1`, [id]);
  const { seen, seenDelivered, ...fields } = values;
  const { edit, editTimes } = keepLatest(type, row.edit_times, fields, changedAt);
  tx.query(`update ${type.table} set edit_times = $2 where id = $1`, [id, editTimes]);
  return { ...edit, ...(type === stockItems ? { seenDelivered } : { seen }) };
}

/**
 * Applies a stock or shopping write by the rules that devices also use. Returns the record, with every changed
 * record in `effects`, so that a device replaces its optimistic state in one step.
 */
export async function writeSupplies(tx, type, { verb, id, values = {}, changedAt = tx.now, answerId = id }) {
  const target = await resolveRecord(tx, type, id);
  // An edit to one share of a merged item cannot conflict with another edit.
  const competes = verb === 'edit' && target && (target.id === id || type === stockItems);
  const latest = competes ? await keepLatestFields(tx, type, target.id, values, changedAt) : values;
  const ledger = await loadLedger(tx, type, target, values);
  const at = new Date(changedAt).toISOString();
  try {
    applySupplyWrite(ledger, { type: type.name, verb, id, values: latest, memberId: tx.memberId, at });
  } catch (error) {
    if (!(error instanceof SupplyError)) throw error;
    throw error.kind === 'missing' ? notFound() : conflict(error.message);
  }
  const effects = await saveLedger(tx, ledger);
  const answer = ledger[type.name].resolve(answerId) ?? target;
  return { ...((await tx.find(type, answer.id)) ?? answer), effects };
}

/** The handlers of `recordRoutes`, for either type. */
export const createSupplyHandlers = (type) => ({
  create: (tx, { id, ...values }) => writeSupplies(tx, type, { verb: 'create', id, values }),
  edit: (tx, id, values, { changedAt }) => writeSupplies(tx, type, { verb: 'edit', id, values, changedAt }),
  remove: (tx, id) => writeSupplies(tx, type, { verb: 'remove', id }),
});
