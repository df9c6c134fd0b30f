import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';
import { readConfig } from '../../../backend/core/config.js';

const VALID_SETTINGS = {
  DATABASE_URL: 'postgres://innlet@localhost/innlet',
  APP_SECRET: 'a-secret-that-only-this-test-file-uses',
  PUBLIC_URL: 'https://innlet.example.com',
  SMTP_URL: 'smtps://user:password@mail.example.com',
  MAIL_FROM: 'innlet@example.com',
};

for (const name of Object.keys(VALID_SETTINGS)) {
  test(`a missing ${name} is named`, () => {
    assert.throws(() => readConfig({ ...VALID_SETTINGS, [name]: ' ' }), { message: RegExp(`^${name} must`) });
  });
}

for (const [name, value, expected] of [
  ['APP_SECRET', 'short', 'must have 32 characters or more'],
  ['APP_SECRET', 'changeme'.repeat(4), 'must be random, such as the output of `openssl rand -base64 32`'],
  ['PUBLIC_URL', 'http://localhost.example.com', 'must start with https://, except on localhost'],
  ['TRUSTED_PROXIES', '127.0.0.1, true', 'must list IP addresses or ranges'],
]) {
  test(`${name}=${value} is refused`, () => {
    assert.throws(() => readConfig({ ...VALID_SETTINGS, [name]: value }), { message: `${name} ${expected}` });
  });
}

test('a bad setting stops the start with one line', () => {
  const env = { ...VALID_SETTINGS, MEDIA_DIR: 'package.json' };
  const { status, stderr } = spawnSync(process.execPath, ['backend/main.js'], { env, encoding: 'utf8' });
  assert.equal(status, 1);
  assert.match(stderr, /^Innlet can't start: MEDIA_DIR must be a writable directory .*\n$/);
});
