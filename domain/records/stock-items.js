import { defineText } from '../locales/texts.js';
import { CATEGORIES } from '../rules/supplies/catalogue.js';
import { MAX_QUANTITY } from '../rules/supplies/levels.js';
import { defineRecord } from './define.js';
import { flag, id, oneOf, orBlank, requiredText, text, wholeNumber } from './fields.js';

export const stockItems = defineRecord({
  name: 'stockItems',
  fields: {
    apartmentId: id,
    name: requiredText(120, defineText('Give the item a name.')),
    unit: text(30),
    quantity: wholeNumber(0, MAX_QUANTITY),
    minimum: wholeNumber(0, MAX_QUANTITY),
    target: orBlank(wholeNumber(1, MAX_QUANTITY)),
    category: orBlank(oneOf(CATEGORIES)),
    // These two describe a write and are not stored: that nobody counted a new item's quantity, and the
    // item's `delivered` as the author of a count saw it.
    assumed: flag,
    seenDelivered: wholeNumber(0, 2 ** 31 - 1),
  },
  required: ['apartmentId', 'name'],
  fixed: ['apartmentId', 'assumed'],
  defaults: {
    unit: '',
    quantity: 0,
    minimum: 0,
    target: null,
    category: null,
    countedBy: null,
    countedAt: null,
    delivered: 0,
    suggestionCount: 0,
    history: [],
    merged: {},
  },
  queues: true,
  event: 'stock.changed',
});
