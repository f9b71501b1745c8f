/** Reads the entries of one of the app's IndexedDB stores. A file's value is given as an empty string. */
function readEntries(page, storeName): Promise<[string, string][]> {
  return page.evaluate(async (name) => {
    const awaitRequest = (request) =>
      new Promise((resolve) => request.addEventListener('success', () => resolve(request.result)));
    const database = await awaitRequest(indexedDB.open(`tuition-${name}`));
    const store = database.transaction(name).objectStore(name);
    const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()].map(awaitRequest));
    database.close();
    return keys.map((key, index) => [key, typeof values[index] === 'string' ? values[index] : '']);
  }, storeName);
}

/** Lists the keys of the files that the device holds in `directory`, which is `downloads` or `unsent`. */
export async function listDeviceFiles(page, directory) {
  return (await readEntries(page, 'files'))
    .map(([key]) => key)
    .filter((key) => key.includes(`/${directory}/`));
}

export async function listStoredKeys(page, pattern) {
  return (await readEntries(page, 'values')).map(([key]) => key).filter((key) => pattern.test(key));
}

/** Returns the JSON of every account's persisted query cache. */
export async function readPersistedCache(page) {
  const entries = await readEntries(page, 'values');
  return entries.flatMap(([key, value]) => (key.startsWith('cache:') ? value : [])).join('');
}

/** Lists the URL paths in the service worker's caches. */
export function listCachedAssets(page) {
  return page.evaluate(async () => {
    const requests = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return requests.flat().map((request) => new URL(request.url).pathname);
  });
}

/** Stores the JSON of `value` in the key-value store, which the app must have opened. */
export function writeStoredValue(page, key, value) {
  return page.evaluate(
    (entry) =>
      new Promise((resolve) => {
        const request = indexedDB.open('tuition-values');
        request.addEventListener('success', () => {
          const transaction = request.result.transaction('values', 'readwrite');
          transaction.objectStore('values').put(JSON.stringify(entry.value), entry.key);
          transaction.addEventListener('complete', () => resolve(undefined));
          request.result.close();
        });
      }),
    { key, value },
  );
}
