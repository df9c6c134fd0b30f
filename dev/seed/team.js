import { openWorkspace, signIn } from '../accounts.js';
import { LOGINS } from '../logins.js';

/** The cleaner also works for another host. She joins there first, so that she signs in to the main workspace. */
async function seedSecondWorkspace(stack) {
  const { email, name } = LOGINS.provider;
  const host = await openWorkspace(stack, {
    name: 'Duarte Nunes',
    email: 'duarte@example.com',
    businessName: 'Sintra Cottages',
    apartmentCount: 1,
  });
  const cottage = await host.post('/apartments', {
    name: 'Fern Cottage',
    timeZone: 'Europe/Lisbon',
    doorCode: '2580',
  });
  await host.post('/members', { email, displayName: name, apartmentIds: [cottage.id] });
  await signIn(stack, email);
}

export async function seedTeam(stack, { owner, apartments }) {
  const idsOf = (...names) => names.map((name) => apartments[name].id);
  async function join({ email, name }, fields) {
    await owner.post('/members', { email, displayName: name, ...fields });
    return signIn(stack, email);
  }
  await seedSecondWorkspace(stack);
  await owner.post('/members', {
    email: 'carla@example.com',
    displayName: 'Carla Mendes',
    phone: '+447700900904',
    apartmentIds: idsOf('Tile House', 'Sun Terrace'),
  });
  return {
    manager: await join(LOGINS.manager, { role: 'manager', phone: '+447700900901' }),
    provider: await join(LOGINS.provider, {
      phone: '+447700900902',
      apartmentIds: idsOf('Harbour Loft', 'Alfama Nest', 'River View'),
    }),
    greeter: await join(LOGINS.greeter, {
      phone: '+447700900903',
      apartmentIds: idsOf('Tile House', 'Garden Studio', 'Sun Terrace'),
      canSeeMessages: true,
    }),
  };
}
