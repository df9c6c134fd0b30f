const readAll = async (keys, readValue) =>
  Object.fromEntries(await Promise.all(keys.map(async (key) => [key, await readValue(key)])));

/** All that `phone` stores, with the files in `directoryNames`, as JSON data. */
export async function exportStorage({ settings, cache, keychain, openDirectory }, directoryNames) {
  async function readDirectory(name) {
    const directory = openDirectory(name);
    return readAll(await directory.keys(), (key) => directory.readBytes(key).toString('base64'));
  }
  return {
    keychain: await keychain.read(),
    settings: await readAll(await settings.getAllKeys(), settings.getItem),
    cache: await readAll(await cache.keys(), async (key) => (await cache.read([key]))[0]),
    directories: await readAll(directoryNames, readDirectory),
  };
}

/** Stores a `snapshot` from `exportStorage` on `phone`. */
export async function importStorage({ settings, cache, keychain, openDirectory }, snapshot) {
  await keychain.write(snapshot.keychain);
  await cache.write(Object.entries(snapshot.cache));
  for (const [key, value] of Object.entries(snapshot.settings)) await settings.setItem(key, value);
  for (const [name, files] of Object.entries(snapshot.directories)) {
    for (const [key, base64] of Object.entries(files))
      await openDirectory(name).take(key, { bytes: Buffer.from(base64, 'base64') });
  }
}
