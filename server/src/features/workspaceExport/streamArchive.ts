import { Readable } from 'node:stream';
import { ZipFile } from 'yazl';
import { getCollection } from '../../access';
import { streamCsv } from '../../documents/spreadsheet';
import type { WorkspaceScope } from '../../scope';
import { fileCollection, getObjectKey } from '../files';

/** Leaves room for the id within 255 bytes, at three bytes a letter. */
const MAX_NAME_LENGTH = 70;

interface ArchiveEntry {
  path: string;
  compress: boolean;
  openStream: () => Promise<Readable>;
}

/** Makes a user's text safe as one segment of a path. It keeps the end, where the extension is. */
export function toPathSegment(name: string): string {
  return name.replace(/[/\\:*?"<>|\p{Cc}]/gu, '_').slice(-MAX_NAME_LENGTH);
}

function listSheetEntries(scope: WorkspaceScope): ArchiveEntry[] {
  return scope.runtime.features
    .flatMap((feature) => feature.listExportSheets?.(scope) ?? [])
    .map((sheet) => ({
      path: `${sheet.name}.csv`,
      compress: true,
      openStream: async () => streamCsv(sheet),
    }));
}

async function listFileEntries(scope: WorkspaceScope): Promise<ArchiveEntry[]> {
  const files = await getCollection(scope, fileCollection).find(
    { state: 'stored' },
    { fields: ['name', 'workspaceId'] },
  );
  return files.map((file) => ({
    path: `Files/${file._id} ${toPathSegment(file.name)}`,
    // Photos and PDFs are already compressed.
    compress: false,
    // A file that is deleted during the download becomes an empty entry.
    openStream: async () =>
      (await scope.runtime.services.fileStore.readObject(getObjectKey(file))) ?? Readable.from([]),
  }));
}

/** Streams the workspace as a zip. One entry is open at a time, and a failure in it fails the stream. */
export async function streamArchive(scope: WorkspaceScope, includesFiles: boolean): Promise<Readable> {
  const entries = [...listSheetEntries(scope), ...(includesFiles ? await listFileEntries(scope) : [])];
  const archive = new ZipFile();
  const output = archive.outputStream as Readable;
  const failOutput = (error: Error) => output.destroy(error);
  let currentStream: Readable | undefined;
  archive.on('error', failOutput);
  output.on('close', () => currentStream?.destroy());

  for (const { path, compress, openStream } of entries) {
    archive.addReadStreamLazy(path, { compress, mtime: scope.now }, (provideStream) => {
      openStream().then((stream) => {
        currentStream = stream.on('error', failOutput);
        if (output.destroyed) stream.destroy();
        else provideStream(null, stream);
      }, failOutput);
    });
  }
  archive.end();
  return output;
}
