import { SHOPPING_WRITES } from './shopping.js';
import { STOCK_WRITES } from './stock.js';

const WRITES = { stockItems: STOCK_WRITES, shoppingItems: SHOPPING_WRITES };

export const isSupplyType = (name) => name in WRITES;

/**
 * Works out all that a write `{ type, id, verb, values, memberId, at }` does to the stock and the list. The server
 * saves the ledger's changes, and a device draws them while the write waits. A device may get a write's result
 * before its answer, so applying a write to its own result changes nothing.
 */
export const applySupplyWrite = (ledger, write) => WRITES[write.type][write.verb](ledger, write);
