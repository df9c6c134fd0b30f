import * as z from 'zod';
import { defineText } from '../locales/texts.js';
import { readPhone } from '../rules/phone.js';
import { defineRecord } from './define.js';
import { email, orBlank, phone, requiredText, text, wholeNumber } from './fields.js';

/** The state of a link to an outside service. Its credentials are written with PUT and never come back. */
export const connections = defineRecord({ name: 'connections' });

// Keys and ids travel in headers and paths, where only visible ASCII is safe.
const key = requiredText(1000).regex(
  /^[!-~]*$/,
  defineText('Paste it again, with no spaces or line breaks.'),
);
const serviceId = requiredText(100).regex(
  /^[\w-]*$/,
  defineText('An ID has only letters, digits and dashes.'),
);

const SENDER_NAME = /^(?=.*[a-z])[a-z\d ]{1,11}$/i;

const smsSender = requiredText(40)
  .overwrite((value) => readPhone(value) ?? value)
  .refine(
    (value) => readPhone(value) || SENDER_NAME.test(value),
    defineText('Enter a number with its country code, or a name of up to 11 letters and digits.'),
  );

/** Splits `Casa Azul <stay@example.com>`, or a bare address, into `{ name, address }`. */
export function readMailbox(mailbox) {
  const [, name = '', address = mailbox] = /^"?(.*?)"?\s*<([^<>]+)>$/.exec(mailbox) ?? [];
  return { name, address: address.trim().toLowerCase() };
}

const mailServer = z.object(
  {
    host: requiredText(253)
      .toLowerCase()
      .regex(/^[a-z\d.:-]*$/, defineText('Enter only the server’s name, like mail.example.com.')),
    port: wholeNumber(1, 65535),
    user: text(254).optional(),
    password: text(1000).optional(),
  },
  defineText('Fill in the server’s details.'),
);

/** Most providers take the address as the user name, and one sign-in for sending and reading. */
function withSignIns({ from, smtp, imap }) {
  const user = smtp.user || readMailbox(from).address;
  return {
    from,
    smtp: { ...smtp, user },
    imap: imap && { ...imap, user: imap.user || user, password: imap.password || smtp.password },
  };
}

export const CREDENTIAL_SCHEMAS = {
  messenger: z.object({
    accessToken: key,
    phoneNumberId: serviceId,
    businessAccountId: serviceId,
    appSecret: key,
  }),
  sms: z.object({
    url: text(500)
      .pipe(
        z.url({
          protocol: /^https?$/,
          error: defineText('Enter the gateway’s address, starting with https://.'),
        }),
      )
      .transform((url) => url.replace(/(\/Accounts(\/.*)?|\/+)$/, '')),
    accountId: serviceId,
    authToken: key,
    from: smsSender,
    signingKey: orBlank(key).optional(),
  }),
  email: z
    .object({
      from: requiredText(320).refine(
        (value) => email.safeParse(readMailbox(value).address).success,
        defineText('Enter the address that guests will see, like stay@example.com.'),
      ),
      smtp: mailServer.extend({ password: requiredText(1000) }),
      imap: mailServer.nullish(),
    })
    .transform(withSignIns),
};

export const CHANNEL_MANAGER_SCHEMA = z.object({ apiKey: key, apiSecret: key });

export const TEST_SCHEMAS = {
  messenger: z.object({ to: phone }),
  sms: z.object({ to: phone }),
  email: z.object({ to: email }),
};

export const SENDER_KINDS = Object.keys(TEST_SCHEMAS);
