import { randomUUID } from 'node:crypto';
import { instant } from '#domain/records/fields.js';
import { BUY_PART_FIELDS, shoppingItems } from '#domain/records/shopping-items.js';
import { actionRoute, editTime, recordRoutes } from '../../core/http/record-routes.js';
import { createSupplyHandlers, writeSupplies } from '../stock/index.js';

/** Answers with the bought row. */
const buyPart = (tx, id, { changedAt, partId = randomUUID(), ...values }) =>
  writeSupplies(tx, shoppingItems, {
    verb: 'buy-part',
    id,
    values: { ...values, partId },
    changedAt: editTime(tx, changedAt),
    answerId: partId,
  });

export const shoppingFeature = ({ store }) => ({
  routes(app) {
    recordRoutes(app, store, shoppingItems, createSupplyHandlers(shoppingItems));
    actionRoute(app, store, shoppingItems, 'buy-part', buyPart, {
      ...BUY_PART_FIELDS,
      changedAt: instant.optional(),
    });
  },
});
