import { createItemSnapshot } from '#domain/records/shopping-items.js';
import { capQuantity, getTargetQuantity } from '#domain/rules/supplies/levels.js';
import { useDevice } from '@/contexts/DeviceContext';
import { useServer, useWrites } from '@/contexts/WorkspaceContext';
import { selectRecord } from '@/store/selectors/records';

// A refused write is listed under this name, also when its record has gone.
const named = ({ name }) => ({ shown: { name } });

/** What can be done to the shopping list. Each shows at once, with or without a connection. */
export function useShopping() {
  const writes = useWrites();
  const { newId, hapticTick } = useDevice();
  const edit = (item, values) => writes.edit('shoppingItems', item.id, values, named(item));
  const seen = (item) => createItemSnapshot(item, newId());
  return {
    add: ({ name, quantity, unit, apartmentId, note, urgent }) =>
      writes.create('shoppingItems', { name, quantity, unit, apartmentId, note, urgent }),
    edit: (item, values) => edit(item, { ...values, seen: seen(item) }),
    remove: (item) => writes.remove('shoppingItems', item.id, named(item)),
    tick(items) {
      hapticTick();
      items.forEach((item) => edit(item, { done: true, seen: seen(item) }));
    },
    untick: (items) => items.forEach((item) => edit(item, { done: false })),
    buyPart: (item, quantity) =>
      writes.act(
        'shoppingItems',
        item.id,
        'buy-part',
        { quantity, partId: newId(), seen: seen(item) },
        named(item),
      ),
    putInStock(items) {
      hapticTick();
      items.forEach((item) => edit(item, { stocked: true, seen: seen(item) }));
    },
    clear: (items) => items.forEach((item) => edit(item, { cleared: true })),
  };
}

/** What can be done to an apartment's stock. */
export function useStock() {
  const writes = useWrites();
  const { store } = useServer();
  const { hapticTick } = useDevice();
  // Quick taps can outrun the screen, so each starts from the store.
  const latest = ({ id }) => selectRecord(store.getState(), 'stockItems', id);
  const count = (item, quantity) =>
    writes.edit('stockItems', item.id, { quantity, seenDelivered: latest(item).delivered }, named(item));
  return {
    add: (values) => writes.create('stockItems', values),
    /** Takes the shelves as full until someone counts them, so that the list is not flooded. */
    startWith: (apartmentId, items) =>
      items.forEach(({ name, unit, minimum, target, category }) =>
        writes.create('stockItems', {
          ...{ apartmentId, name, unit, minimum, target, category },
          quantity: getTargetQuantity({ minimum, target }),
          assumed: true,
        }),
      ),
    edit: (item, values) => writes.edit('stockItems', item.id, values, named(item)),
    remove: (item) => writes.remove('stockItems', item.id, named(item)),
    count,
    step(item, by) {
      hapticTick();
      count(item, capQuantity(Math.max(0, latest(item).quantity + by)));
    },
    suggest: (item) => writes.act('stockItems', item.id, 'suggest', {}, named(item)),
  };
}
