import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { fileURLToPath } from 'node:url';
import { gunzipSync, gzipSync } from 'node:zlib';
import { flattenObject } from 'es-toolkit';
import { get } from 'es-toolkit/compat';
import { BSON, MongoClient, type Document, type IndexDescription } from 'mongodb';
import { createApiClient } from '../support/apiClient';
import { createTestDatabaseUrl, startTestServer, type TestServer } from './startTestServer';

export const SNAPSHOT_SECRET_KEY = 'the-secret-key-of-every-data-snapshot';
const SNAPSHOT_DIRECTORY = fileURLToPath(new URL('dataSnapshots', import.meta.url));
const ID_PATTERN = /^[0-9a-f]{24}$/;

export interface RouteCall {
  routeName: string;
  input: unknown;
  token: string | undefined;
}

type RecordedRead = RouteCall & { response: object };

export interface DataSnapshot {
  commit: string;
  savedAt: string;
  /** `documents` is Extended JSON. */
  collections: { name: string; indexes: IndexDescription[]; documents: string }[];
  files: { key: string; base64: string }[];
  reads: RecordedRead[];
}

export function callRoute(serverUrl: string, { routeName, input, token }: RouteCall): Promise<object> {
  const call: (input: unknown) => Promise<object> = get(
    createApiClient(serverUrl, token),
    routeName.split('.'),
  );
  return call(input).catch((cause: unknown) => Promise.reject(new Error(`${routeName} failed`, { cause })));
}

/** Returns the path of the new snapshot. */
export async function saveSnapshot(
  server: TestServer,
  commit: string,
  reads: RecordedRead[],
): Promise<string> {
  const snapshot: DataSnapshot = {
    commit,
    savedAt: server.clock.now().toISOString(),
    collections: [],
    files: [],
    reads,
  };
  for (const collection of await server.runtime.database.collections()) {
    snapshot.collections.push({
      name: collection.collectionName,
      indexes: await collection.indexes(),
      documents: BSON.EJSON.stringify(await collection.find().toArray()),
    });
  }
  const keys = (await readdir(server.filesDirectory, { recursive: true })).filter((name) =>
    name.includes('/'),
  );
  for (const key of keys)
    snapshot.files.push({ key, base64: await readFile(path.join(server.filesDirectory, key), 'base64') });

  const snapshotPath = path.join(SNAPSHOT_DIRECTORY, `${commit}.json.gz`);
  await mkdir(SNAPSHOT_DIRECTORY, { recursive: true });
  await writeFile(snapshotPath, gzipSync(JSON.stringify(snapshot)));
  return snapshotPath;
}

export async function loadSnapshots(): Promise<DataSnapshot[]> {
  const fileNames = await readdir(SNAPSHOT_DIRECTORY);
  const archives = await Promise.all(fileNames.map((name) => readFile(path.join(SNAPSHOT_DIRECTORY, name))));
  return archives.map((archive) => JSON.parse(gunzipSync(archive).toString()));
}

/** Restores the documents and indexes as they were stored, and then starts the current server on them. */
export async function startServerFromSnapshot(
  snapshot: DataSnapshot,
  mongodbUrl = createTestDatabaseUrl(),
): Promise<TestServer> {
  const client = new MongoClient(mongodbUrl);
  await Promise.all(
    snapshot.collections.map(async ({ name, indexes, documents }) => {
      const collection = client.db().collection(name);
      const parsedDocuments: Document[] = BSON.EJSON.parse(documents);
      await collection.createIndexes(indexes);
      if (parsedDocuments.length > 0) await collection.insertMany(parsedDocuments);
    }),
  );
  await client.close();

  const server = await startTestServer({ mongodbUrl, secretKey: SNAPSHOT_SECRET_KEY });
  server.clock.freezeTime();
  server.clock.setTime(snapshot.savedAt);
  for (const { key, base64 } of snapshot.files)
    await server.standIns.fileStore.writeObject(key, Readable.from(Buffer.from(base64, 'base64')));
  return server;
}

/**
 * Repeats a recorded read, and lists each id that its response has lost and each number that has changed.
 * Texts and field names may differ, so that the API can change while the data stays the same.
 */
export async function listReadDifferences(serverUrl: string, read: RecordedRead): Promise<string[]> {
  const currentValues = flattenObject({ response: await callRoute(serverUrl, read) });
  return Object.entries(flattenObject({ response: read.response })).flatMap(([fieldPath, recorded]) => {
    const current: unknown = currentValues[fieldPath];
    const isMissingId = ID_PATTERN.test(String(recorded)) && !Object.values(currentValues).includes(recorded);
    const isChangedNumber = typeof recorded === 'number' && current !== undefined && current !== recorded;
    return isMissingId || isChangedNumber
      ? [`${read.routeName} ${fieldPath}: ${recorded} became ${JSON.stringify(current)}`]
      : [];
  });
}
