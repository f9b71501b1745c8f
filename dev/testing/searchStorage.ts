import { readdir } from 'node:fs/promises';
import path from 'node:path';
import type { Collection } from 'mongodb';
import type { TestServer } from './startTestServer';

const SHORT_LIFETIME_SECONDS = 300;

/** MongoDB expires documents by the real time, so these outlive a jump of the test's clock. */
async function isShortLived(collection: Collection): Promise<boolean> {
  const indexes = await collection.indexes();
  return indexes.some(
    ({ key, expireAfterSeconds = Infinity }) =>
      'createdAt' in key && expireAfterSeconds <= SHORT_LIFETIME_SECONDS,
  );
}

/** Searches every collection that keeps documents over five minutes. Returns `collection: term` for each hit. */
export async function searchDatabase(server: TestServer, terms: string[]): Promise<string[]> {
  const hits: string[] = [];
  for (const collection of await server.runtime.database.collections()) {
    if (await isShortLived(collection)) continue;
    const text = JSON.stringify(await collection.find().toArray()).toLowerCase();
    const foundTerms = terms.filter((term) => text.includes(term.toLowerCase()));
    hits.push(...foundTerms.map((term) => `${collection.collectionName}: ${term}`));
  }
  return hits;
}

/** Lists the key of every object in the server's file store. */
export async function listStoredObjects(server: TestServer): Promise<string[]> {
  const entries = await readdir(server.filesDirectory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(server.filesDirectory, path.join(entry.parentPath, entry.name)));
}
