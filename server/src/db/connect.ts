import { DEFAULT_REQUEST_TIMEOUT_MS } from '@tuition/core/common';
import { MongoClient } from 'mongodb';
import { SetupError } from '../settings';

export async function connectDatabase(mongodbUrl: string): Promise<MongoClient> {
  const client = await MongoClient.connect(mongodbUrl, {
    // The driver's `timeoutMS` has no effect in this version, so each phase has its own timeout.
    serverSelectionTimeoutMS: DEFAULT_REQUEST_TIMEOUT_MS,
    connectTimeoutMS: DEFAULT_REQUEST_TIMEOUT_MS,
    waitQueueTimeoutMS: DEFAULT_REQUEST_TIMEOUT_MS,
    socketTimeoutMS: 120_000,
    writeConcern: { w: 'majority' },
    // The driver itself encoded every stored string, and validating reads each one a second time.
    enableUtf8Validation: false,
  }).catch((error: Error) => {
    throw new SetupError(`Cannot connect to MongoDB (${error.message}). Start it, or correct MONGODB_URL.`);
  });
  const topology = await client.db().command({ hello: 1 });
  if (!topology.setName && topology.msg !== 'isdbgrid') {
    await client.close();
    throw new SetupError(
      'The MongoDB server at MONGODB_URL is not a replica set, which transactions need. ' +
        'Restart mongod with "--replSet rs0" and run rs.initiate() once.',
    );
  }
  return client;
}
