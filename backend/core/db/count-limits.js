import { defineText } from '#domain/locales/texts.js';
import { limitReached } from '../refusals.js';

// `scope` is the SQL condition for the rows that count together, and `parentField` the record's value for its $2.
const COUNT_LIMITS = {
  apartments: { max: 1000, message: defineText('A workspace holds at most 1,000 apartments.') },
  members: { max: 2000, message: defineText('A workspace holds at most 2,000 present and former members.') },
  templates: {
    max: 200,
    message: defineText('A workspace holds at most 200 templates. Delete one to add another.'),
  },
  documents: {
    max: 100,
    scope: 'booking_id = $2',
    parentField: 'bookingId',
    message: defineText('A booking holds at most 100 documents. Delete one to add another.'),
  },
  stockItems: {
    max: 500,
    scope: 'apartment_id = $2',
    parentField: 'apartmentId',
    message: defineText('An apartment holds at most 500 stock items. Delete one to add another.'),
  },
  shoppingItems: {
    max: 1000,
    scope: 'not stocked and not done and (apartment_id = $2 or ($2 is null and apartment_id is null))',
    parentField: 'apartmentId',
    message: defineText(
      'The list holds at most 1,000 open items for one place. Tick off or delete some first.',
    ),
  },
};

export const hasCountLimit = (type) => type.name in COUNT_LIMITS;

/** Throws when `record` would exceed its type's limit. Writes are serialised, so concurrent creates cannot pass it. */
export async function checkCountLimit(tx, type, record) {
  const { max, scope = 'true', parentField, message } = COUNT_LIMITS[type.name];
  // A repeated create does not count against itself.
  const [{ count }] = await tx.query(
    `select count(*)::integer from ${type.table} where id is distinct from $1 and ${scope}`,
    parentField ? [record.id, record[parentField]] : [record.id],
  );
  if (count >= max) throw limitReached(message);
}
