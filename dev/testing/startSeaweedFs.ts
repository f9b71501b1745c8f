import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { retry } from 'es-toolkit';
import { createS3Client } from '../../server/adapters/s3FileStore';
import { ManagedProcess } from '../support/ManagedProcess';

const S3_PORT = 8333;

/**
 * Starts the installed SeaweedFS on loopback with one empty bucket. It uses SeaweedFS's default ports, so run
 * it under `dev/scripts/isolateNetwork.sh`.
 */
export async function startSeaweedFs() {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'tuition-seaweedfs-'));
  const credential = { accessKey: randomUUID(), secretKey: randomUUID() };
  const configPath = path.join(dataDirectory, 's3.json');
  const identity = { name: 'test', credentials: [credential], actions: ['Admin'] };
  await writeFile(configPath, JSON.stringify({ identities: [identity] }));

  const weed = new ManagedProcess(
    'weed',
    [
      'server',
      '-ip=127.0.0.1',
      '-ip.bind=127.0.0.1',
      `-dir=${dataDirectory}`,
      '-master.telemetry=false',
      '-master.peers=none',
      '-master.volumeSizeLimitMB=64',
      '-volume.max=32',
      `-filer.localSocket=${dataDirectory}/filer.sock`,
      '-s3',
      `-s3.port=${S3_PORT}`,
      '-s3.port.iceberg=0',
      `-s3.config=${configPath}`,
      `-s3.localSocket=${dataDirectory}/s3.sock`,
    ],
    { TMPDIR: dataDirectory },
  );
  await weed.start();

  const environment = {
    S3_BUCKET: 'tuition',
    S3_ENDPOINT: `http://127.0.0.1:${S3_PORT}`,
    S3_REGION: 'ap-south-1',
    S3_ACCESS_KEY_ID: credential.accessKey,
    S3_SECRET_ACCESS_KEY: credential.secretKey,
  };
  const client = await createS3Client(environment);
  await retry(() => client.createBucket({ Bucket: environment.S3_BUCKET }), { retries: 200, delay: 250 });
  return {
    environment,
    async stop(): Promise<void> {
      await weed.stop('SIGKILL');
      await rm(dataDirectory, { recursive: true });
    },
  };
}
