import { Readable } from 'node:stream';
import * as z from 'zod';
import { FileStoreUnavailableError, validateObjectKey, type FileStore } from '../src/ports/FileStore';
import { parseEnvironment, SetupError, type Environment } from '../src/settings';

const CONNECTION_TIMEOUT_MS = 5_000;
const IDLE_TIMEOUT_MS = 60_000;
/** A download holds its socket while a slow phone reads it, so the SDK's default of 50 is too low. */
const MAX_SOCKETS = 1_000;

export const s3SettingsSchema = z.object({
  S3_BUCKET: z.string(),
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }),
  S3_REGION: z.string(),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
  S3_FORCE_PATH_STYLE: z.stringbool().default(true),
});

/** The SDK adds `$metadata` to its service and network errors. Any other error comes from the body stream. */
function rethrowStoreError(error: unknown): never {
  if (error instanceof Error && '$metadata' in error)
    throw new FileStoreUnavailableError('S3 request failed', { cause: error });
  throw error;
}

/** The SDK is loaded on first use, so that a server with a disk store does not hold it in memory. */
export async function createS3Client(environment: Environment) {
  const settings = parseEnvironment(s3SettingsSchema, environment);
  const { S3 } = await import('@aws-sdk/client-s3');
  return new S3({
    // With these four options set, the SDK never queries the instance metadata service.
    endpoint: settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    credentials: { accessKeyId: settings.S3_ACCESS_KEY_ID, secretAccessKey: settings.S3_SECRET_ACCESS_KEY },
    defaultsMode: 'standard',
    forcePathStyle: settings.S3_FORCE_PATH_STYLE,
    // Not every S3-compatible server accepts the SDK's optional checksum headers.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: IDLE_TIMEOUT_MS,
      httpAgent: { maxSockets: MAX_SOCKETS },
      httpsAgent: { maxSockets: MAX_SOCKETS },
    },
  });
}

export async function createS3FileStore(environment: Environment): Promise<FileStore> {
  const { S3_BUCKET: bucket } = parseEnvironment(s3SettingsSchema, environment);
  const client = await createS3Client(environment);
  const { Upload } = await import('@aws-sdk/lib-storage');
  await client.headBucket({ Bucket: bucket }).catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(
      `Cannot open the bucket "${bucket}" (${error.code ?? error.name}). Create it, or correct the S3_ settings.`,
    );
  });
  const locateObject = (key: string) => ({ Bucket: bucket, Key: validateObjectKey(key) });

  return {
    async writeObject(key, body) {
      const upload = new Upload({ client, params: { ...locateObject(key), Body: body }, queueSize: 1 });
      await upload.done().catch(rethrowStoreError);
    },

    async readObject(key) {
      try {
        const { Body: body } = await client.getObject(locateObject(key));
        if (!(body instanceof Readable)) throw new Error(`S3 returned no stream for key "${key}"`);
        return body;
      } catch (error) {
        if (error instanceof Error && error.name === 'NoSuchKey') return null;
        return rethrowStoreError(error);
      }
    },

    async deleteObject(key) {
      await client.deleteObject(locateObject(key)).catch(rethrowStoreError);
    },
  };
}
