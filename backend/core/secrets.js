import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-gcm';

/** Everything that APP_SECRET protects. Each purpose gets a key of its own. */
export function createSecrets(appSecret) {
  const keyFor = (purpose) => Buffer.from(hkdfSync('sha256', appSecret, '', purpose, 32));
  const sealingKey = keyFor('credentials');

  return {
    keyFor,

    digest: (purpose, text) => createHmac('sha256', keyFor(purpose)).update(text).digest('base64url'),

    /** Encrypts a value for one row, so that it can't be opened from any other. */
    seal(value, rowId) {
      const nonce = randomBytes(12);
      const cipher = createCipheriv(CIPHER, sealingKey, nonce).setAAD(Buffer.from(rowId));
      const body = Buffer.concat([cipher.update(JSON.stringify(value)), cipher.final()]);
      return [nonce, cipher.getAuthTag(), body].map((part) => part.toString('base64url')).join('.');
    },

    unseal(sealed, rowId) {
      const [nonce, tag, body] = sealed.split('.').map((part) => Buffer.from(part, 'base64url'));
      const cipher = createDecipheriv(CIPHER, sealingKey, nonce).setAAD(Buffer.from(rowId)).setAuthTag(tag);
      return JSON.parse(Buffer.concat([cipher.update(body), cipher.final()]));
    },
  };
}
