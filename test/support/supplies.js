import { addApartment, loadAll, newMember, newOwner } from './workspace.js';

const stateOf = ({ done, stocked }) => (stocked && 'stocked') || (done && 'bought') || 'open';

/** A workspace with one apartment, and short ways to fill and read its stock and its list. */
export async function newShop(server) {
  const owner = await newOwner(server);
  const { id: apartmentId } = await addApartment(owner);
  const items = async (member = owner) => (await loadAll(member)).shoppingItems;
  return {
    owner,
    apartmentId,
    items,
    /** The list as sorted lines such as "open 3 Sponges". */
    list: async (member) =>
      (await items(member)).map((item) => `${stateOf(item)} ${item.quantity} ${item.name}`).sort(),
    shelve: (fields) =>
      owner.post('/stock-items', { apartmentId, name: 'Sponges', quantity: 3, minimum: 2, ...fields }),
    add: (fields) => owner.post('/shopping-items', { apartmentId, name: 'Sponges', ...fields }),
    countOf: async ({ id }) => (await owner.get(`/stock-items/${id}`)).quantity,
    editStock: ({ id }, fields) => owner.patch(`/stock-items/${id}`, fields),
    editItem: ({ id }, fields) => owner.patch(`/shopping-items/${id}`, fields),
    newProvider: () => newMember(server, owner, { displayName: 'Inês Costa', apartmentIds: [apartmentId] }),
  };
}
