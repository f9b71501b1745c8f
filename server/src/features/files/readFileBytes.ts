import { buffer as readBuffer } from 'node:stream/consumers';
import type { FileVariant } from '@tuition/core/files';
import { getCollection } from '../../access';
import type { WorkspaceScope } from '../../scope';
import { fileCollection, getObjectKey } from './store';

/** Reads a stored file of the workspace into memory, without an access check. Returns null when it was deleted. */
export async function readFileBytes(
  scope: WorkspaceScope,
  fileId: string,
  variant: FileVariant = 'full',
): Promise<Buffer | null> {
  const file = await getCollection(scope, fileCollection).findOne(
    { _id: fileId, state: 'stored' },
    { fields: ['workspaceId'] },
  );
  const body = file && (await scope.runtime.services.fileStore.readObject(getObjectKey(file, variant)));
  return body && readBuffer(body);
}
