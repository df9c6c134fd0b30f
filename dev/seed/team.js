import { signIn } from '../accounts.js';
import { LOGINS } from '../logins.js';

export async function seedTeam(stack, { owner, apartments }) {
  const idsOf = (...names) => names.map((name) => apartments[name].id);
  async function join({ email, name }, fields) {
    await owner.post('/members', { email, displayName: name, ...fields });
    return signIn(stack, email);
  }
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
