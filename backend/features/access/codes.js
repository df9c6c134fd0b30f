import { randomInt } from 'node:crypto';
import { defineText } from '#domain/locales/texts.js';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '#domain/records/access.js';
import { Refusal } from '../../core/refusals.js';
import { composeCodeEmail } from './emails.js';

const MAX_TRIES = 5;
const PER_ADDRESS = ['codesPerAddress', 'codesPerAddressDaily'];

const refuseCode = (code, message) => new Refusal(401, code, message, { code: message });

/** Emailed sign-in codes. Nothing here knows whether an address has an account, so nothing can give that away. */
export function createCodes({ db, clock, secrets, adapters }, throttle) {
  const hash = (email, code) => secrets.digest('sign-in codes', `${email} ${code}`);

  return {
    async send(email, client, language) {
      await throttle.count('codesPerClient', client);
      for (const limit of PER_ADDRESS) await throttle.count(limit, email);

      const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
      await db.owner.query(
        `insert into sign_in_codes (email, code_hash, expires_at) values ($1, $2, $3)
         on conflict (email) do update set code_hash = $2, expires_at = $3, tries = 0`,
        [email, hash(email, code), new Date(+clock.now() + CODE_LIFETIME_MINUTES * 60_000)],
      );
      // Not a job: the code is stored nowhere in the clear, and whoever asked learns at once if it can't go.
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

    /** Uses a code up, or refuses. */
    async redeem(email, code, client) {
      await throttle.count('loginsPerClient', client);
      // The try is counted before the code is compared, so parallel guesses get no more tries.
      const counted = await db.owner.query(
        'update sign_in_codes set tries = tries + 1 where email = $1 and tries < $2 and expires_at > $3',
        [email, MAX_TRIES, clock.now()],
      );
      if (counted.rowCount === 0)
        throw refuseCode('code_expired', defineText('This code no longer works. Ask for a new one.'));

      const used = await db.owner.query('delete from sign_in_codes where email = $1 and code_hash = $2', [
        email,
        hash(email, code),
      ]);
      if (used.rowCount === 0)
        throw refuseCode('wrong_code', defineText('That’s not the code. Check the newest email from us.'));
      await throttle.forget(PER_ADDRESS, email);
    },
  };
}
