import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';

const DECODE_TIMEOUT_MS = 45_000;

// The source is inline, so that the bundled server needs no second entry file.
const WORKER_SOURCE = `
  const { parentPort, workerData } = require('node:worker_threads');
  require(workerData.decoderPath)({ buffer: workerData.bytes }).then((image) =>
    parentPort.postMessage(image, [image.data.buffer]),
  );
`;

interface RgbaImage {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}

/**
 * Decodes a HEIC picture, upright. The decoder is synchronous WebAssembly whose memory never shrinks, so each
 * call has its own thread.
 */
export async function decodeHeic(bytes: Buffer): Promise<RgbaImage> {
  const decoderPath = createRequire(import.meta.url).resolve('heic-decode');
  // `stdout` keeps the decoder's own error messages out of the server's log.
  const worker = new Worker(WORKER_SOURCE, {
    eval: true,
    execArgv: [],
    stdout: true,
    workerData: { decoderPath, bytes },
  });
  try {
    const [image] = await once(worker, 'message', { signal: AbortSignal.timeout(DECODE_TIMEOUT_MS) });
    return image as RgbaImage;
  } finally {
    await worker.terminate();
  }
}
