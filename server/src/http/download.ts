import { Readable } from 'node:stream';
import { create as createContentDisposition } from 'content-disposition';

/** Builds the response of a `defineDownloadRoute` endpoint. */
export function createDownloadResponse(file: { name: string; mime: string; body: Readable | Buffer }) {
  return {
    headers: { 'content-type': file.mime, 'content-disposition': createContentDisposition(file.name) },
    body: Readable.toWeb(Buffer.isBuffer(file.body) ? Readable.from(file.body) : file.body),
  };
}
