import { getStandardKit } from '#domain/rules/supplies/catalogue.js';

const HOUR_MS = 60 * 60_000;

const LOW_COUNTS = {
  'Harbour Loft': { 'Toilet paper': 2, 'Coffee capsules': 3, 'Laundry pods': 2, 'Washing-up liquid': 0 },
  'Alfama Nest': { 'Hand soap': 1 },
  'Tile House': { 'Toilet paper': 3, Sponges: 0 },
  'River View': { 'Dishwasher tablets': 4 },
  'Garden Studio': {},
};

/** Stock in five apartments, and a shopping run that is under way. */
export async function seedSupplies({ clock }, { owner, manager, provider, greeter, apartments }) {
  const ago = (hours) => new Date(clock.now() - hours * HOUR_MS).toISOString();
  const add = (member, apartment, item) =>
    member.post('/shopping-items', { ...item, apartmentId: apartments[apartment]?.id });
  const buy = (member, { id }, hoursAgo) =>
    member.patch(`/shopping-items/${id}`, { done: true, changedAt: ago(hoursAgo) });

  const suggestions = {};
  for (const [apartment, counts] of Object.entries(LOW_COUNTS)) {
    const counter = apartment === 'Tile House' ? greeter : provider;
    for (const [index, item] of getStandardKit('en').entries()) {
      const quantity = item.minimum + ((index * 3 + apartment.length) % (item.minimum + 1));
      const { id } = await owner.post('/stock-items', {
        ...item,
        quantity,
        assumed: true,
        apartmentId: apartments[apartment].id,
      });
      if (!(item.name in counts)) continue;
      const { effects } = await counter.patch(`/stock-items/${id}`, { quantity: counts[item.name] });
      [suggestions[item.name]] = effects.changes.shoppingItems;
    }
  }

  await buy(owner, await add(owner, 'Sun Terrace', { name: 'Beach towels', quantity: 4 }), 200);
  await buy(provider, await add(provider, null, { name: 'Lixívia', quantity: 2, unit: 'garrafas' }), 120);
  await buy(
    manager,
    await add(owner, 'Tile House', { name: 'Pastéis de nata', quantity: 2, unit: 'boxes' }),
    70,
  );
  await buy(manager, await add(greeter, 'Garden Studio', { name: 'AA batteries', quantity: 4 }), 0.5);
  for (const name of ['Sponges', 'Laundry pods', 'Washing-up liquid'])
    await buy(manager, suggestions[name], 0);

  await add(provider, null, { name: 'Panos de microfibra', quantity: 2, unit: 'pacotes' });
  await add(provider, 'River View', {
    name: 'Wine glasses',
    quantity: 2,
    note: 'The tall ones, to match the set',
  });
  await add(owner, 'Alfama Nest', { name: 'Shower curtain', urgent: true, note: 'White, 180 × 200' });
  await add(owner, 'Harbour Loft', { name: 'Olive oil', unit: 'bottle' });
  await add(manager, 'Sun Terrace', { name: 'Azeite', quantity: 2, unit: 'garrafas' });
}
