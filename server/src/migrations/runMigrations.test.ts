import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { openTestDatabase } from '../../../dev/testing/openTestDatabase';
import { runMigrations, type Migration } from './runMigrations';

const DOCUMENT_COUNT = 1_200;

async function createDatabase() {
  const database = openTestDatabase();
  await database
    .collection('prices')
    .insertMany(range(DOCUMENT_COUNT).map((index) => ({ _id: `${index}`, amount: 1 })));
  return database;
}

function buildMigration(version: number, update: object): Migration {
  return {
    version,
    collectionName: 'prices',
    async migrateDocuments(documents, database, session) {
      const filter = { _id: { $in: documents.map(({ _id }) => _id) } };
      await database.collection('prices').updateMany(filter, update, { session });
    },
  };
}

const multiplyAmounts = buildMigration(1, { $mul: { amount: 100 } });
const incrementAmounts = buildMigration(2, { $inc: { amount: 5 } });

function listAmounts(database) {
  return database.collection('prices').distinct('amount');
}

test('migrations run in order on every document', async () => {
  const database = await createDatabase();
  await runMigrations(database, [multiplyAmounts, incrementAmounts]);
  expect(await listAmounts(database)).toEqual([105]);
});

test('a later start runs only the new migration', async () => {
  const database = await createDatabase();
  await runMigrations(database, [multiplyAmounts]);
  await runMigrations(database, [multiplyAmounts, incrementAmounts]);
  expect(await listAmounts(database)).toEqual([105]);
});

test('each of four concurrent starts continues with every document migrated once', async () => {
  const database = await createDatabase();
  const amountsAfterStart = await Promise.all(
    range(4).map(async () => {
      await runMigrations(database, [multiplyAmounts, incrementAmounts]);
      return listAmounts(database);
    }),
  );
  expect(amountsAfterStart).toEqual([[105], [105], [105], [105]]);
});

test('an interrupted migration resumes without repeating a document', async () => {
  const database = await createDatabase();
  let batchCount = 0;
  const interruptedMigration: Migration = {
    ...multiplyAmounts,
    async migrateDocuments(...parameters) {
      await multiplyAmounts.migrateDocuments(...parameters);
      batchCount += 1;
      if (batchCount === 2) throw new Error('Interrupted');
    },
  };
  await expect(runMigrations(database, [interruptedMigration])).rejects.toThrow('Interrupted');
  await runMigrations(database, [multiplyAmounts]);
  expect(await listAmounts(database)).toEqual([100]);
});

test('a database from a newer release is refused', async () => {
  const database = await createDatabase();
  await runMigrations(database, [multiplyAmounts, incrementAmounts]);
  await expect(runMigrations(database, [multiplyAmounts])).rejects.toThrow('has migration 2');
});
