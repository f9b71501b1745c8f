/** The calls that the app makes, on a temporary directory and real HTTP. */
import { once } from 'node:events';
import { existsSync, mkdtempSync } from 'node:fs';
import { copyFile, mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { request, type IncomingMessage } from 'node:http';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { afterAll } from '@jest/globals';

const FILE_PREFIX = 'ReactNativeBlobUtil-file://';
const rootDirectory = mkdtempSync(join(tmpdir(), 'tuition-phone-'));
afterAll(() => rm(rootDirectory, { recursive: true, maxRetries: 3 }));

async function getFileStatus(path: string) {
  const status = await stat(path);
  return {
    filename: basename(path),
    type: status.isDirectory() ? 'directory' : 'file',
    // Android reports both as strings.
    size: String(status.size),
    lastModified: String(Math.round(status.mtimeMs)),
  };
}

const fs = {
  dirs: {
    CacheDir: mkdtempSync(join(rootDirectory, 'cache-')),
    DocumentDir: mkdtempSync(join(rootDirectory, 'documents-')),
  },
  cp: copyFile,
  exists: async (path: string) => existsSync(path),
  isDir: async (path: string) => existsSync(path) && (await stat(path)).isDirectory(),
  lstat: async (path: string) =>
    Promise.all((await readdir(path)).map((name) => getFileStatus(join(path, name)))),
  async mkdir(path: string) {
    if (existsSync(path)) throw new Error(`Directory '${path}' already exists`);
    await mkdir(path, { recursive: true });
  },
  mv: rename,
  readFile: async (path: string) => [...(await readFile(path))],
  stat: getFileStatus,
  unlink: (path: string) => rm(path, { recursive: true }),
  writeFile,
};

function createFetch(responsePath?: string) {
  async function sendRequest(method: string, url: string, headers: Record<string, string>, body?: string) {
    const requestBytes = body && (await readFile(body.slice(FILE_PREFIX.length)));
    const outgoing = request(url, { method, headers, agent: false }).end(requestBytes);
    const [response] = (await once(outgoing, 'response')) as [IncomingMessage];
    const responseBytes = await buffer(response);
    // The library saves the body whatever the status is.
    if (responsePath) await writeFile(responsePath, responseBytes);
    return { info: () => ({ status: response.statusCode }), text: async () => responseBytes.toString() };
  }

  return (...parameters: Parameters<typeof sendRequest>) => {
    const task = sendRequest(...parameters);
    return Object.assign(task, { progress: () => task, uploadProgress: () => task, cancel: () => task });
  };
}

export default {
  fs,
  fetch: createFetch(),
  config: ({ path }: { path: string }) => ({ fetch: createFetch(path) }),
  wrap: (path: string) => FILE_PREFIX + path,
};
