import { randomInt } from 'node:crypto';
import { defineText } from '#domain/locales/texts.js';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '#domain/records/access.js';
import { Refusal } from '../../core/refusals.js';
import { composeCodeEmail } from './emails.js';

const MAX_ATTEMPTS = 5;
const ADDRESS_LIMITS = ['codesPerAddress', 'codesPerAddressDaily'];

const createCodeError = (code, message) => new Refusal(401, code, message, { code: message });

/** Emailed sign-in codes. No account is read here, so a response cannot reveal whether an address has one. */
export function createCodes({ db, clock, secrets, adapters }, throttle) {
  const hashCode = (email, code) => secrets.digest('sign-in codes', `${email} ${code}`);

  return {
    async send(email, clientAddress, language) {
      await throttle.count('codesPerClient', clientAddress);
      for (const limit of ADDRESS_LIMITS) await throttle.count(limit, email);

      const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
      await db.owner.query(
        `insert into sign_in_codes (email, code_hash, expires_at) values ($1, $2, $3)
         on conflict (email) do update set code_hash = $2, expires_at = $3, tries = 0`,
        [email, hashCode(email, code), new Date(+clock.now() + CODE_LIFETIME_MINUTES * 60_000)],
      );
      // Not a job: its payload would store the code in plain text, and a failure would not reach the caller.
      const { outcome, reason } = await adapters.serverMail.send({
        to: email,
        branded: true,
        ...composeCodeEmail(language, { code }),
      });
      if (outcome === 'accepted') return;
      const message = defineText(
        'We couldn’t send an email to this address. Check it, or try again in a moment.',
      );
      throw new Refusal(reason === 'bad_address' ? 400 : 503, 'mail_failed', message, { email: message });
    },

    /** Deletes the stored code if it equals `code`. Throws 401 otherwise. */
    async redeem(email, code, clientAddress) {
      await throttle.count('loginsPerClient', clientAddress);
      // The attempt is counted before the comparison, so that parallel requests cannot exceed MAX_ATTEMPTS.
      const counted = await db.owner.query(
        'update sign_in_codes set tries = tries + 1 where email = $1 and tries < $2 and expires_at > $3',
        [email, MAX_ATTEMPTS, clock.now()],
      );
      if (counted.rowCount === 0)
        throw createCodeError('code_expired', defineText('This code no longer works. Ask for a new one.'));

      const used = await db.owner.query('delete from sign_in_codes where email = $1 and code_hash = $2', [
        email,
        hashCode(email, code),
      ]);
      if (used.rowCount === 0)
        throw createCodeError(
          'wrong_code',
          defineText('That’s not the code. Check the newest email from us.'),
        );
      await throttle.reset(ADDRESS_LIMITS, email);
    },
  };
}
