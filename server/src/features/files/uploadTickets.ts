import { addMinutes } from 'date-fns/addMinutes';
import { getCollection } from '../../access';
import { createId } from '../../db';
import { createError, hasErrorCode } from '../../errors';
import type { CallerScope, Scope } from '../../scope';
import { reserveUsage } from '../workspaces';
import { fileCollection } from './store';

const TOKEN_PURPOSE = 'upload';
const UPLOAD_URL_LIFETIME_MINUTES = 15;
export const UPLOAD_PATH_PREFIX = '/api/uploads';

async function signUploadPath(scope: CallerScope, fileId: string): Promise<string> {
  const expiresAt = addMinutes(scope.now, UPLOAD_URL_LIFETIME_MINUTES);
  const token = await scope.runtime.tokens.signToken(
    TOKEN_PURPOSE,
    { workspaceId: scope.workspace._id, fileId },
    expiresAt,
  );
  return `${UPLOAD_PATH_PREFIX}/${token}`;
}

export async function verifyUploadToken(scope: Scope, token: string) {
  const claims = await scope.runtime.tokens.verifyToken<{ workspaceId: string; fileId: string }>(
    TOKEN_PURPOSE,
    token,
    scope.now,
  );
  if (!claims) throw createError('GONE', 'files.uploadExpired');
  return claims;
}

/** Reserves the file's size in the quota, so that an upload that would not fit is refused before it starts. */
export async function createUploadTicket(
  scope: CallerScope,
  { name, mime, sizeBytes }: { name: string; mime: string; sizeBytes: number },
) {
  try {
    await reserveUsage(scope, 'storageBytes', sizeBytes);
  } catch (error) {
    // A student is never told about the plan.
    if (!scope.member && hasErrorCode(error, 'PLAN_LIMIT'))
      throw createError('STORAGE_FULL', 'files.storageFullForStudent');
    throw error;
  }
  const fileId = createId();
  await getCollection(scope, fileCollection).insertOne({
    _id: fileId,
    name,
    mime,
    sizeBytes,
    state: 'reserved',
    uploadedBy: scope.userId,
    uses: [],
    createdAt: scope.now,
  });
  return { fileId, uploadPath: await signUploadPath(scope, fileId) };
}

export async function renewUploadTicket(scope: CallerScope, fileId: string) {
  const file = await getCollection(scope, fileCollection).findOneOrThrow({
    _id: fileId,
    uploadedBy: scope.userId,
  });
  return { fileId, uploadPath: file.state === 'stored' ? null : await signUploadPath(scope, fileId) };
}
