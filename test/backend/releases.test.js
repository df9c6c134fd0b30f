import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { signIn } from '../../dev/accounts.js';
import { listReleases, readFixture } from '../fixtures/releases.js';
import { startServerOnRelease } from '../fixtures/restore.js';
import { fetchMedia } from '../support/attachments.js';
import { loadAll } from '../support/workspace.js';

const listIds = (records) => records.map(({ id }) => id).sort();

/** A later release may add fields, and its migrations may give records new versions. */
function assertRecordsKept(actualRecords, expectedRecords) {
  assert.deepEqual(listIds(actualRecords), listIds(expectedRecords));
  for (const { version, updatedAt, ...expectedFields } of expectedRecords) {
    const actual = actualRecords.find(({ id }) => id === expectedFields.id);
    assert.deepEqual(actual, { ...actual, ...expectedFields });
  }
}

for (const version of listReleases()) {
  describe(`a database written by ${version}`, () => {
    const expected = readFixture(version, 'server.json');
    let server;
    before(async () => {
      server = await startServerOnRelease(version);
    });
    after(() => server.close());

    for (const role of ['owner', 'provider']) {
      test(`gives the ${role} the same records`, async () => {
        const actual = await loadAll(await signIn(server, expected[role].email));
        for (const [type, records] of Object.entries(expected[role].records))
          assertRecordsKept(actual[type], records);
      });
    }

    test('serves every file', async () => {
      const owner = await signIn(server, expected.owner.email);
      const { photos, documents, attachments } = expected.owner.records;
      for (const file of [...photos, ...documents, ...attachments]) {
        const response = await fetchMedia(server, owner, file);
        assert.equal((await response.arrayBuffer()).byteLength, file.sizeBytes);
      }
    });

    test('serves the links that guests were given', async () => {
      for (const path of expected.pagePaths) assert.equal((await fetch(server.url + path)).status, 200);
    });

    test('decrypts the stored credentials to check a webhook’s signature', async () => {
      const { id } = expected.owner.records.connections.find(({ kind }) => kind === 'messenger');
      const { body } = await server.anonymous.call('POST', `/webhooks/messenger/${id}`, {});
      assert.equal(body.message, 'The signature is wrong.');
    });
  });
}
