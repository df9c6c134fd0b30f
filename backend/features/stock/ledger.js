import { shoppingItems } from '#domain/records/shopping-items.js';
import { stockItems } from '#domain/records/stock-items.js';
import { indexRecords, openLedger } from '#domain/rules/supplies/ledger.js';

const UNFINISHED = `
  (apartment_id = any ($1) or (apartment_id is null and $2))
  and not stocked and (not done or stock_item_id is not null)`;

/** The record with this id, or the one that it was merged into. */
export async function resolveRecord(tx, type, id) {
  if (!id) return undefined;
  return (await tx.find(type, id)) ?? (await tx.select(type, `merged <> '{}' and merged ? $1`, [id]))[0];
}

/** Loads what a write can affect: the stock and unfinished shopping items of the apartments that it names. */
export async function loadLedger(tx, type, target, { apartmentId, stockItemId, partId, seen }) {
  const [stockItem, part] = await Promise.all([
    resolveRecord(tx, stockItems, stockItemId),
    resolveRecord(tx, shoppingItems, partId),
  ]);
  const targetApartmentIds = [
    target?.apartmentId ?? null,
    apartmentId,
    stockItem?.apartmentId,
    seen?.apartmentId,
  ];
  const apartmentIds = targetApartmentIds.filter(Boolean);
  const [stock, unfinished] = await Promise.all([
    tx.select(stockItems, 'apartment_id = any ($1)', [apartmentIds]),
    tx.select(shoppingItems, UNFINISHED, [apartmentIds, targetApartmentIds.includes(null)]),
  ]);
  const listed = [...unfinished, type === shoppingItems && target, part].filter(Boolean);
  return openLedger(
    indexRecords(stock),
    indexRecords(new Map(listed.map((item) => [item.id, item])).values()),
  );
}

/** Saves a ledger's changes. Gives the saved records as `changes`, and the deleted ones as `dropped`, by type. */
export async function saveLedger(tx, ledger) {
  const changes = { stockItems: [], shoppingItems: [] };
  const dropped = { stockItems: [], shoppingItems: [] };

  async function saveChanges(type, predicate) {
    const overlay = ledger[type.name];
    for (const [id, record] of overlay.changes) {
      if (!predicate(record)) continue;
      const original = overlay.original(id);
      if (record) {
        const { version, updatedAt, ...fields } = record;
        changes[type.name].push(await (original ? tx.update(type, id, fields) : tx.create(type, fields)));
      } else if (original) {
        await tx.remove(type, id);
        dropped[type.name].push({ id, version: original.version });
      }
    }
  }

  // The constraints need this order: a suggestion closes before the next opens, and a stock item is deleted last.
  const isOpenSuggestion = (item) => Boolean(item?.suggested && !item.done);
  await saveChanges(stockItems, Boolean);
  await saveChanges(shoppingItems, (item) => !isOpenSuggestion(item));
  await saveChanges(shoppingItems, isOpenSuggestion);
  await saveChanges(stockItems, (stock) => !stock);
  return { changes, dropped };
}
