import { buffer as readBuffer } from 'node:stream/consumers';
import type { FileVariant } from '@tuition/core/files';
import { getUnscopedCollection } from '../../access/crossWorkspace';
import type { Scope, WorkspaceScope } from '../../scope';
import { fileCollection, getObjectKey } from './store';

/** Returns a stored file's key in the file store, without an access check. Returns null when it was deleted. */
export async function findObjectKey(
  scope: Scope,
  { workspaceId, fileId }: { workspaceId: string; fileId: string },
  variant: FileVariant,
): Promise<string | null> {
  const file = await getUnscopedCollection(scope, fileCollection).findOne(
    { _id: fileId, workspaceId, state: 'stored' },
    { fields: ['workspaceId'] },
  );
  return file && getObjectKey(file, variant);
}

/** Reads a stored file of the workspace into memory, without an access check. Returns null when it was deleted. */
export async function readFileBytes(
  scope: WorkspaceScope,
  fileId: string,
  variant: FileVariant = 'full',
): Promise<Buffer | null> {
  const key = await findObjectKey(scope, { workspaceId: scope.workspace._id, fileId }, variant);
  const body = key && (await scope.runtime.services.fileStore.readObject(key));
  return body ? readBuffer(body) : null;
}

/** Reads what a PDF shows of the workspace. */
export async function readLetterhead(scope: WorkspaceScope) {
  const { name, city, logoFileId } = scope.workspace;
  return {
    name,
    subtitle: city,
    logo: logoFileId ? await readFileBytes(scope, logoFileId, 'thumbnail') : null,
  };
}
