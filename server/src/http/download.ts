import { Readable } from 'node:stream';
import { ReadableStream } from 'node:stream/web';
import { create as createContentDisposition } from 'content-disposition';

function toWebStream(body: Readable | Buffer) {
  if (!Buffer.isBuffer(body)) return Readable.toWeb(body);
  return ReadableStream.from([body]);
}

/** Builds the response of a `defineDownloadRoute` endpoint. */
export function createDownloadResponse(file: { name: string; mime: string; body: Readable | Buffer }) {
  return {
    headers: { 'content-type': file.mime, 'content-disposition': createContentDisposition(file.name) },
    body: toWebStream(file.body),
  };
}
