import { buffer as readBuffer } from 'node:stream/consumers';
import { getCollection } from '../../access';
import type { WorkspaceScope } from '../../scope';
import { fileCollection, getObjectKey } from './store';

/** Reads a stored file of the workspace into memory, without an access check. Returns null when it was deleted. */
export async function readFileBytes(scope: WorkspaceScope, fileId: string): Promise<Buffer | null> {
  const file = await getCollection(scope, fileCollection).findOne(
    { _id: fileId, state: 'stored' },
    { fields: ['workspaceId'] },
  );
  const body = file && (await scope.runtime.services.fileStore.readObject(getObjectKey(file)));
  return body && readBuffer(body);
}
