import { createStore, delMany, get, keys, set } from 'idb-keyval';
import type { FileStorage, TransferResponse } from '../../src/ports/FileStorage';

/** Uses XMLHttpRequest, because `fetch` reports no upload progress. */
function putBlob(url: string, blob: Blob, onProgress: (fraction: number) => void): Promise<TransferResponse> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.upload.addEventListener('progress', (event) => onProgress(event.loaded / blob.size));
    request.addEventListener('loadend', () => {
      if (request.status === 0) reject(new Error('Upload got no response'));
      else resolve({ status: request.status, body: request.responseText });
    });
    request.open('PUT', url);
    request.send(blob);
  });
}

export function createFileStorage(): FileStorage {
  const store = createStore('tuition-files', 'files');
  const objectUrlsByKey = new Map<string, string>();

  async function getFileUri(key: string): Promise<string | null> {
    const blob = await get<Blob>(key, store);
    if (!blob) return null;
    const objectUrl = objectUrlsByKey.get(key) ?? URL.createObjectURL(blob);
    objectUrlsByKey.set(key, objectUrl);
    return objectUrl;
  }

  return {
    getFileUri,

    async importFile(key, file) {
      await set(key, await (await fetch(file.uri)).blob(), store);
      URL.revokeObjectURL(file.uri);
    },

    async downloadFile(key, url, headers) {
      const response = await fetch(url, { headers });
      if (response.status !== 200) return { status: response.status, body: await response.text() };
      await set(key, await response.blob(), store);
      return { status: 200, body: '' };
    },

    async uploadFile(key, url, onProgress) {
      const blob = await get<Blob>(key, store);
      if (!blob) throw new Error(`No stored file has key "${key}"`);
      return putBlob(url, blob, onProgress);
    },

    async shareFile(key, { name }) {
      const href = await getFileUri(key);
      if (!href) throw new Error(`No stored file has key "${key}"`);
      Object.assign(document.createElement('a'), { href, download: name }).click();
    },

    async deleteFiles(keyOrDirectory) {
      const deletedKeys = (await keys<string>(store)).filter(
        (key) => key === keyOrDirectory || key.startsWith(`${keyOrDirectory}/`),
      );
      await delMany(deletedKeys, store);
      for (const key of deletedKeys) {
        URL.revokeObjectURL(objectUrlsByKey.get(key) ?? '');
        objectUrlsByKey.delete(key);
      }
    },
  };
}
