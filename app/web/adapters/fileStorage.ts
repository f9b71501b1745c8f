import { createStore, delMany, entries, get, keys, set } from 'idb-keyval';
import { runWithStallTimeout } from '../../src/offline/runWithStallTimeout';
import type { FileStorage, TransferResponse } from '../../src/ports/FileStorage';

interface TransferRequest {
  method: 'GET' | 'PUT';
  url: string;
  headers?: Record<string, string>;
  body?: Blob;
  onUploadProgress?: (fraction: number) => void;
}

/** Uses XMLHttpRequest, because `fetch` reports no upload progress. */
function sendRequest({ method, url, headers = {}, body, onUploadProgress }: TransferRequest) {
  return runWithStallTimeout(
    ({ signal, reportActivity }) =>
      new Promise<{ status: number; blob: Blob }>((resolve, reject) => {
        const request = new XMLHttpRequest();
        signal.addEventListener('abort', () => request.abort());
        request.addEventListener('progress', reportActivity);
        request.upload.addEventListener('progress', (event) => {
          reportActivity();
          onUploadProgress?.(event.loaded / event.total);
        });
        request.addEventListener('loadend', () => {
          if (request.status === 0) reject(new Error(`${method} request got no response`));
          else resolve({ status: request.status, blob: request.response as Blob });
        });
        request.open(method, url);
        request.responseType = 'blob';
        for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
        request.send(body);
      }),
  );
}

async function toTransferResponse({
  status,
  blob,
}: {
  status: number;
  blob: Blob;
}): Promise<TransferResponse> {
  return { status, body: status < 300 ? '' : await blob.text() };
}

export function createFileStorage(): FileStorage {
  const store = createStore('tuition-files', 'files');
  const objectUrlsByKey = new Map<string, string>();

  /** Stores a `File`, whose `lastModified` records when it was saved. */
  function saveBlob(key: string, blob: Blob): Promise<void> {
    return set(key, new File([blob], key, { type: blob.type }), store);
  }

  async function getFileUri(key: string): Promise<string | null> {
    const file = await get<File>(key, store);
    if (!file) return null;
    const objectUrl = objectUrlsByKey.get(key) ?? URL.createObjectURL(file);
    objectUrlsByKey.set(key, objectUrl);
    return objectUrl;
  }

  return {
    getFileUri,

    async importFile(key, file) {
      await saveBlob(key, await (await fetch(file.uri)).blob());
      URL.revokeObjectURL(file.uri);
      // Without this, a browser that is short of space may evict unsent work.
      void navigator.storage.persist();
    },

    async listFiles(directory) {
      return (await entries<string, File>(store))
        .filter(([key]) => key.slice(0, key.lastIndexOf('/')) === directory)
        .map(([key, file]) => ({ key, sizeBytes: file.size, savedAt: file.lastModified }));
    },

    async downloadFile(key, url, headers) {
      const response = await sendRequest({ method: 'GET', url, headers });
      if (response.status === 200) await saveBlob(key, response.blob);
      return toTransferResponse(response);
    },

    async uploadFile(key, url, onUploadProgress) {
      const body = await get<File>(key, store);
      if (!body) throw new Error(`No stored file has key "${key}"`);
      return toTransferResponse(await sendRequest({ method: 'PUT', url, body, onUploadProgress }));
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
