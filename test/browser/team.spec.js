import { expect, test, text } from '../support/browser.js';
import { addPhoto } from '../support/pictures.js';
import { addApartment, newMember, newOwner } from '../support/workspace.js';

/** The values in one of the page's IndexedDB stores, as strings. */
const readIndexedDb = (page, databaseName, storeName) =>
  page.evaluate(
    async ([name, store]) => {
      if (!(await indexedDB.databases()).some((database) => database.name === name)) return [];
      const getResult = (request) =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const database = await getResult(indexedDB.open(name));
      return (await getResult(database.transaction(store).objectStore(store).getAll())).map(String);
    },
    [databaseName, storeName],
  );

const readRecordCache = async (page) => (await readIndexedDb(page, 'innlet', 'cache')).join();

test('taking away an apartment clears it from the open app and the stored cache', async ({
  server,
  device,
}) => {
  const owner = await newOwner(server);
  const loft = await addApartment(owner, { doorCode: '#4821#' });
  const studio = await addApartment(owner, { name: 'Garden Studio' });
  await addPhoto(owner, loft);
  const provider = await newMember(server, owner, { apartmentIds: [loft.id, studio.id] });
  const page = await device({ as: provider, at: 'apartments' });
  const readPhotoCache = () => readIndexedDb(page, `innlet.photos.${provider.memberId}`, 'files');
  await expect.poll(() => readRecordCache(page)).toContain('#4821#');
  await expect.poll(readPhotoCache).not.toEqual([]);

  await owner.patch(`/members/${provider.memberId}`, { apartmentIds: [studio.id] });

  await expect(text(page, 'Harbour Loft')).toHaveCount(0);
  await expect(text(page, 'Garden Studio')).toBeVisible();
  await expect.poll(() => readRecordCache(page)).not.toMatch(/#4821#|Harbour Loft/);
  await expect.poll(readPhotoCache).toEqual([]);
});
