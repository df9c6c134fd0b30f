import { createAccount } from '@/services/account';
import { selectStored } from '@/store/selectors/records';
import { listReleases, readFixture } from '../fixtures/releases';
import { waitUntil } from '../support/wait-until';
import { createPhone } from './support/phone';
import { startReleaseServer, stopSecondServer } from './support/server';
import { importStorage } from './support/storage-snapshot';

describe.each(listReleases())('a device written by %s', (version) => {
  const { storage, expected } = readFixture(version, 'device.json');
  const { writtenAt, owner } = readFixture(version, 'server.json');
  let phone, account;
  const getState = () => account.getState().workspace.store.getState();

  beforeAll(async () => {
    const { url } = await startReleaseServer(version);
    // At a later time, the stays would be evicted and the waiting message held for confirmation.
    jest.useFakeTimers({ now: Date.parse(writtenAt), advanceTimers: true });
    phone = { ...createPhone(), apiUrl: url };
    phone.setOnline(false);
    await importStorage(phone, storage);
    account = createAccount(phone);
    await account.start();
  });

  afterAll(async () => {
    await account.stop();
    jest.useRealTimers();
  });
  afterAll(stopSecondServer);

  describe('while offline', () => {
    test('has every cached record', () => {
      for (const [type, records] of Object.entries(owner.records)) {
        expect(records.map(({ id }) => selectStored(getState(), type, id))).toMatchObject(records);
      }
    });

    test('has its drafts', () => {
      expect(getState().drafts.byId).toMatchObject(expected.drafts);
    });
  });

  describe('once online', () => {
    beforeAll(async () => {
      phone.setOnline(true);
      await waitUntil(() => getState().outbox.entries.length + getState().uploads.entries.length === 0);
    });

    test.each(expected.writes)('replays its $verb of $type', ({ type, id, verb, values }) => {
      const expectedRecord = verb === 'remove' ? undefined : expect.objectContaining(values);
      expect(selectStored(getState(), type, id)).toEqual(expectedRecord);
    });

    test.each(expected.uploads)('uploads $name', ({ type, id, fields }) => {
      expect(selectStored(getState(), type, id)).toMatchObject(fields);
    });
  });
});
