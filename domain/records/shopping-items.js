import * as z from 'zod';
import { defineText } from '../locales/texts.js';
import { MAX_QUANTITY } from '../rules/supplies/levels.js';
import { defineRecord } from './define.js';
import { flag, id, orBlank, requiredText, text, wholeNumber } from './fields.js';

export const MAX_NOTE_LENGTH = 500;

const PURCHASE_FIELDS = {
  name: requiredText(120, defineText('Say what to buy, like “6 sponges”.')),
  quantity: wholeNumber(1, MAX_QUANTITY),
  unit: text(30),
  apartmentId: orBlank(id),
};

/** Not stored: the item as a write's author saw it, and an id for what a tick of that much leaves open. */
const seen = z.object({ ...PURCHASE_FIELDS, restId: id });

export const createItemSnapshot = ({ name, quantity, unit, apartmentId }, restId) => ({
  name,
  quantity,
  unit,
  apartmentId,
  restId,
});

export const BUY_PART_FIELDS = {
  quantity: PURCHASE_FIELDS.quantity,
  partId: id.optional(),
  seen: seen.optional(),
};

export const shoppingItems = defineRecord({
  name: 'shoppingItems',
  fields: {
    ...PURCHASE_FIELDS,
    stockItemId: orBlank(id),
    note: text(MAX_NOTE_LENGTH),
    urgent: flag,
    done: flag,
    stocked: flag,
    cleared: flag,
    seen,
  },
  required: ['name'],
  fixed: ['stockItemId'],
  defaults: {
    quantity: 1,
    unit: '',
    apartmentId: null,
    stockItemId: null,
    note: '',
    urgent: false,
    done: false,
    doneBy: null,
    doneAt: null,
    stocked: false,
    cleared: false,
    suggested: false,
    touched: false,
    merged: {},
  },
  queues: true,
  event: 'shopping.changed',
});
