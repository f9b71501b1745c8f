import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { sumBy } from 'es-toolkit';
import { getCollection } from '../../access';
import { createRandomId } from '../../db';
import { createError } from '../../errors';
import type { CallerScope, Scope } from '../../scope';
import { reserveStorage } from './reserveStorage';
import { fileCollection } from './store';

const TOKEN_PURPOSE = 'upload';
const UPLOAD_URL_LIFETIME_MINUTES = 15;
/** A reservation is abandoned when its bytes have not arrived this long after its latest URL was signed. */
const RESERVATION_LIFETIME_HOURS = 1;
const MAX_UNATTACHED_STUDENT_MEGABYTES = 150;
export const UPLOAD_PATH_PREFIX = '/api/uploads';

export type UploadClaims = { workspaceId: string; fileId: string; uploader: 'staff' | 'student' };

async function signUploadPath(scope: CallerScope, fileId: string): Promise<string> {
  const uploader = scope.member ? 'staff' : 'student';
  const claims: UploadClaims = { workspaceId: scope.workspace._id, fileId, uploader };
  const expiresAt = addMinutes(scope.now, UPLOAD_URL_LIFETIME_MINUTES);
  return `${UPLOAD_PATH_PREFIX}/${await scope.runtime.tokens.signToken(TOKEN_PURPOSE, claims, expiresAt)}`;
}

export async function verifyUploadToken(scope: Scope, token: string): Promise<UploadClaims> {
  const claims = await scope.runtime.tokens.verifyToken<UploadClaims>(TOKEN_PURPOSE, token, scope.now);
  if (!claims) throw createError('GONE', 'files.uploadExpired');
  return claims;
}

/** Keeps one student from holding the workspace's quota with uploads that nothing uses. */
async function enforceUnattachedLimit(scope: CallerScope, sizeBytes: number): Promise<void> {
  const unattachedFiles = await getCollection(scope, fileCollection).find(
    { uploadedBy: scope.userId, uses: { $size: 0 }, state: { $ne: 'deleted' } },
    { fields: ['sizeBytes'] },
  );
  if (
    sumBy(unattachedFiles, (file) => file.sizeBytes) + sizeBytes >
    MAX_UNATTACHED_STUDENT_MEGABYTES * 1024 ** 2
  ) {
    throw createError('PAYLOAD_TOO_LARGE', 'files.tooMuchAtOnce', {
      maximum: MAX_UNATTACHED_STUDENT_MEGABYTES,
    });
  }
}

/** Reserves the file's size in the quota, so that an upload that would not fit is refused before it starts. */
export async function createUploadTicket(
  scope: CallerScope,
  { name, mime, sizeBytes }: { name: string; mime: string; sizeBytes: number },
) {
  if (!scope.member) await enforceUnattachedLimit(scope, sizeBytes);
  await reserveStorage(scope, sizeBytes, { isStudent: !scope.member });
  // A test's paper and solution pictures are granted to a whole batch, and each student learns their ids
  // only on starting or answering.
  const fileId = createRandomId();
  await getCollection(scope, fileCollection).insertOne({
    _id: fileId,
    name,
    mime,
    sizeBytes,
    state: 'reserved',
    uploadedBy: scope.userId,
    uses: [],
    createdAt: scope.now,
    sweepAt: addHours(scope.now, RESERVATION_LIFETIME_HOURS),
  });
  return { fileId, uploadPath: await signUploadPath(scope, fileId) };
}

export async function renewUploadTicket(scope: CallerScope, fileId: string) {
  const files = getCollection(scope, fileCollection);
  const filter = { _id: fileId, uploadedBy: scope.userId };
  const { matchedCount } = await files.updateOne(
    { ...filter, state: 'reserved' },
    { $set: { sweepAt: addHours(scope.now, RESERVATION_LIFETIME_HOURS) } },
  );
  if (matchedCount > 0) return { fileId, uploadPath: await signUploadPath(scope, fileId) };
  await files.findOneOrThrow({ ...filter, state: 'stored' }, { fields: ['state'] });
  return { fileId, uploadPath: null };
}
