import { createItemSnapshot } from '#domain/records/shopping-items.js';
import { capQuantity, getTargetQuantity } from '#domain/rules/supplies/levels.js';
import { useDevice } from '@/contexts/DeviceContext';
import { useServer, useWrites } from '@/contexts/WorkspaceContext';
import { selectRecord } from '@/store/selectors/records';

// A refused write is listed under this name, also when its record has gone.
const getWriteOptions = ({ name }) => ({ shown: { name } });

/** The writes to the shopping list. All go through the outbox, so all work offline. */
export function useShopping() {
  const writes = useWrites();
  const { newId, hapticTick } = useDevice();
  const edit = (item, values) => writes.edit('shoppingItems', item.id, values, getWriteOptions(item));
  const createSnapshot = (item) => createItemSnapshot(item, newId());
  return {
    add: ({ name, quantity, unit, apartmentId, note, urgent }) =>
      writes.create('shoppingItems', { name, quantity, unit, apartmentId, note, urgent }),
    edit: (item, values) => edit(item, { ...values, seen: createSnapshot(item) }),
    remove: (item) => writes.remove('shoppingItems', item.id, getWriteOptions(item)),
    tick(items) {
      hapticTick();
      items.forEach((item) => edit(item, { done: true, seen: createSnapshot(item) }));
    },
    untick: (items) => items.forEach((item) => edit(item, { done: false })),
    buyPart: (item, quantity) =>
      writes.act(
        'shoppingItems',
        item.id,
        'buy-part',
        { quantity, partId: newId(), seen: createSnapshot(item) },
        getWriteOptions(item),
      ),
    putInStock(items) {
      hapticTick();
      items.forEach((item) => edit(item, { stocked: true, seen: createSnapshot(item) }));
    },
    clear: (items) => items.forEach((item) => edit(item, { cleared: true })),
  };
}

/** The writes to an apartment's stock. */
export function useStock() {
  const writes = useWrites();
  const { store } = useServer();
  const { hapticTick } = useDevice();
  // A second tap can precede the next render, so each reads the store.
  const getLatest = ({ id }) => selectRecord(store.getState(), 'stockItems', id);
  const count = (item, quantity) =>
    writes.edit(
      'stockItems',
      item.id,
      { quantity, seenDelivered: getLatest(item).delivered },
      getWriteOptions(item),
    );
  return {
    add: (values) => writes.create('stockItems', values),
    /** Assumes target quantities until someone counts, so that the list is not flooded with suggestions. */
    startWith: (apartmentId, items) =>
      items.forEach(({ name, unit, minimum, target, category }) =>
        writes.create('stockItems', {
          ...{ apartmentId, name, unit, minimum, target, category },
          quantity: getTargetQuantity({ minimum, target }),
          assumed: true,
        }),
      ),
    edit: (item, values) => writes.edit('stockItems', item.id, values, getWriteOptions(item)),
    remove: (item) => writes.remove('stockItems', item.id, getWriteOptions(item)),
    count,
    step(item, delta) {
      hapticTick();
      count(item, capQuantity(Math.max(0, getLatest(item).quantity + delta)));
    },
    suggest: (item) => writes.act('stockItems', item.id, 'suggest', {}, getWriteOptions(item)),
  };
}
