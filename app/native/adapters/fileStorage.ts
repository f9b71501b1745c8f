import { nanoid } from 'nanoid';
import BlobUtil, { type FetchBlobResponse, type StatefulPromise } from 'react-native-blob-util';
import Share from 'react-native-share';
import { runWithStallTimeout } from '../../src/offline/runWithStallTimeout';
import type { FileStorage } from '../../src/ports/FileStorage';

const { fs } = BlobUtil;
const PROGRESS_OPTIONS = { interval: 200 };

function getFilePath(key: string): string {
  return `${fs.dirs.DocumentDir}/files/${key}`;
}

async function deletePath(path: string): Promise<void> {
  if (await fs.exists(path)) await fs.unlink(path);
}

/** Creates the parent directory of `path` and deletes any file that is already there. */
async function prepareDestination(path: string): Promise<string> {
  const directory = path.slice(0, path.lastIndexOf('/'));
  await fs.mkdir(directory).catch(async (error: unknown) => {
    if (!(await fs.isDir(directory))) throw error;
  });
  await deletePath(path);
  return path;
}

export function convertUriToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

function awaitTransfer(
  task: StatefulPromise<FetchBlobResponse>,
  onUploadProgress?: (fraction: number) => void,
) {
  return runWithStallTimeout(({ signal, reportActivity }) => {
    signal.addEventListener('abort', () => void task.cancel());
    return task
      .progress(PROGRESS_OPTIONS, reportActivity)
      .uploadProgress(PROGRESS_OPTIONS, (sentBytes, totalBytes) => {
        reportActivity();
        onUploadProgress?.(sentBytes / totalBytes);
      });
  });
}

export const fileStorage: FileStorage = {
  async importFile(key, file) {
    // The pickers return a copy in the app's cache, so moving it leaves the user's original alone.
    await fs.mv(convertUriToPath(file.uri), await prepareDestination(getFilePath(key)));
  },

  async listFiles(directory) {
    if (!(await fs.isDir(getFilePath(directory)))) return [];
    return (await fs.lstat(getFilePath(directory)))
      .filter(({ type }) => type === 'file')
      .map(({ filename, size, lastModified }) => ({
        key: `${directory}/${filename}`,
        // Android reports both as strings.
        sizeBytes: Number(size),
        savedAt: Number(lastModified),
      }));
  },

  getFileUri: async (key) => ((await fs.exists(getFilePath(key))) ? `file://${getFilePath(key)}` : null),

  async downloadFile(key, url, headers) {
    // An interrupted download must not appear under `key`.
    const temporaryPath = `${fs.dirs.CacheDir}/${nanoid()}`;
    try {
      const response = await awaitTransfer(
        BlobUtil.config({ path: temporaryPath }).fetch('GET', url, headers),
      );
      const { status } = response.info();
      if (status !== 200) return { status, body: String(await response.text()) };
      await fs.mv(temporaryPath, await prepareDestination(getFilePath(key)));
      return { status, body: '' };
    } finally {
      await deletePath(temporaryPath);
    }
  },

  async uploadFile(key, url, onProgress) {
    const headers = { 'Content-Type': 'application/octet-stream' };
    const task = BlobUtil.fetch('PUT', url, headers, BlobUtil.wrap(getFilePath(key)));
    const response = await awaitTransfer(task, onProgress);
    return { status: response.info().status, body: String(await response.text()) };
  },

  async shareFile(key, { name, mime }) {
    // Other apps show the file's own name, and on Android they can read only the cache directory.
    const sharedPath = await prepareDestination(
      `${fs.dirs.CacheDir}/shared/${name.replace(/[/\\%#?]|^\./g, '-')}`,
    );
    await fs.cp(getFilePath(key), sharedPath);
    await Share.open({ url: encodeURI(`file://${sharedPath}`), type: mime, failOnCancel: false });
  },

  deleteFiles: (keyOrDirectory) => deletePath(getFilePath(keyOrDirectory)),
};
