import { fileURLToPath } from 'node:url';
import * as z from 'zod';
import { camelCase } from './names.js';

const address = (protocol, example) => z.url({ protocol, error: `must be an address like ${example}` });
const webAddress = (example) => address(/^https?$/, example).transform((url) => url.replace(/\/+$/, ''));
const wholeNumber = z.coerce.number('must be a whole number').int('must be a whole number');
const list = z
  .string()
  .default('')
  .transform((value) =>
    value
      .toLowerCase()
      .split(/[\s,]+/)
      .filter(Boolean),
  );

const MIN_DISTINCT_SECRET_CHARACTERS = 10;
const isVaried = (secret) => new Set(secret).size >= MIN_DISTINCT_SECRET_CHARACTERS;

const isSecureOrLocal = (url) => /^(https:|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:|\/|$))/i.test(url);

const proxyAddress = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list IP addresses or ranges',
);

const SETTINGS = z.object({
  DATABASE_URL: z
    .string('must be set')
    .regex(/^postgres(ql)?:\/\//, 'must be an address like postgres://user:password@host/innlet'),
  APP_SECRET: z
    .string('must be set')
    .min(32, { error: 'must have 32 characters or more', abort: true })
    .refine(isVaried, 'must be random, such as the output of `openssl rand -base64 32`'),
  PUBLIC_URL: webAddress('https://innlet.example.com').refine(
    isSecureOrLocal,
    'must start with https://, except on localhost',
  ),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: z.string('must be set').includes('@', 'must hold an email address'),
  PORT: wholeNumber.min(0).max(65535).default(3000),
  HOST: z.string().default('0.0.0.0'),
  MEDIA_DIR: z.string().default('media'),
  WEB_DIR: z.string().default(fileURLToPath(new URL('../../dist', import.meta.url))),
  OPERATOR_EMAIL: z.email('must be an email address').optional(),
  MESSENGER_API_URL: webAddress('https://graph.facebook.com/v26.0').optional(),
  CHANNEL_MANAGER_API_URL: webAddress('https://login.smoobu.com').optional(),
  ALLOWED_PRIVATE_HOSTS: list,
  TRUSTED_PROXIES: list.pipe(z.array(proxyAddress)),
  RATE_LIMIT_PER_MINUTE: wholeNumber.min(1).default(6000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** Checks the environment, and gives its settings in camelCase: `PUBLIC_URL` is `publicUrl`. */
export function readConfig(environment) {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const { data, error } = SETTINGS.safeParse(Object.fromEntries(given));
  if (error) throw new Error(error.issues.map(({ path, message }) => `${path[0]} ${message}`).join('; '));
  return Object.fromEntries(
    Object.entries(data).map(([name, value]) => [camelCase(name.toLowerCase()), value]),
  );
}
