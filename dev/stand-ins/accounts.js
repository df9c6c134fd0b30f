import { createHash } from 'node:crypto';

const FAULTS = ['refuse', 'late', 'rate-limit', 'server-error', 'nonsense', 'lose-answer', 'hang'];

/** Made from names alone, so that credentials stored in a database still work after a restart. */
export const hexFor = (...names) => createHash('sha256').update(names.join('/')).digest('hex').slice(0, 32);

export const digitsFor = (length, ...names) => String(BigInt(`0x${hexFor(...names)}`)).slice(0, length);

/** From a range that is set aside for fiction. */
export const phoneFor = (...names) => `+442079460${digitsFor(3, ...names)}`;

export const isoTime = (at) => new Date(at ?? Date.now()).toISOString();

/** The accounts of one stand-in. `furnish(account)` gives what is particular to its service. */
export function createAccounts(furnish) {
  const accounts = new Map();

  function create(name) {
    const account = {
      name,
      sent: [],
      faults: [],
      revoked: false,
      holdReceipts: false,
      failNext(kind = 'refuse') {
        if (!FAULTS.includes(kind)) throw new Error(`failNext takes one of: ${FAULTS.join(', ')}`);
        account.faults.push(kind);
      },
      revoke() {
        account.revoked = true;
      },
      restore() {
        account.revoked = false;
      },
      async pointAt({ webhookUrl }) {
        account.webhookUrl = webhookUrl;
      },
    };
    return Object.assign(account, furnish(account));
  }

  return {
    open(name) {
      if (!accounts.has(name)) accounts.set(name, create(name));
      return accounts.get(name);
    },
    signIn: (matches) =>
      [...accounts.values()].find(({ revoked, credentials }) => !revoked && matches(credentials)),
  };
}
