import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { MAX_FILE_BYTES } from '@tuition/core/files';
import { addMinutes } from 'date-fns/addMinutes';
import express, { type Router } from 'express';
import { userCollection } from '../../access';
import { createScope, getUnscopedCollection } from '../../access/crossWorkspace';
import { createError, createNotFoundError } from '../../errors';
import { getRateCounter, type RateLimit } from '../../http';
import { publishChange } from '../../realtime';
import type { AccountScope, Runtime, Scope } from '../../scope';
import { normalizeImage } from '../files';

const TOKEN_PURPOSE = 'photo-upload';
const UPLOAD_PATH_PREFIX = '/api/photo-uploads';
const UPLOAD_URL_LIFETIME_MINUTES = 15;
const PHOTO_EDGE_PIXELS = 320;
const UPLOAD_RATE_LIMIT: RateLimit = { name: 'profile-photos', maxAttempts: 20, windowSeconds: 3_600 };

/** A user has one key, so a replaced photo leaves no object behind. */
function getObjectKey(userId: string): string {
  return `profile-photos/${userId}`;
}

export async function signPhotoUploadPath({ runtime, userId, now }: AccountScope): Promise<string> {
  const token = await runtime.tokens.signToken(
    TOKEN_PURPOSE,
    { userId },
    addMinutes(now, UPLOAD_URL_LIFETIME_MINUTES),
  );
  return `${UPLOAD_PATH_PREFIX}/${token}`;
}

export async function readPhoto(scope: Scope, userId: string, photoId: string): Promise<Readable> {
  await getUnscopedCollection(scope, userCollection).findOneOrThrow(
    { _id: userId, photoId },
    { fields: ['_id'] },
  );
  const body = await scope.runtime.services.fileStore.readObject(getObjectKey(userId));
  if (!body) throw createNotFoundError();
  return body;
}

export async function removePhoto(scope: Scope, userId: string): Promise<void> {
  await getUnscopedCollection(scope, userCollection).updateOne({ _id: userId }, { $set: { photoId: null } });
  await scope.runtime.services.fileStore.deleteObject(getObjectKey(userId));
}

async function savePhoto(runtime: Runtime, userId: string, bytes: Buffer): Promise<void> {
  const photo = await normalizeImage(bytes, { maxEdgePixels: PHOTO_EDGE_PIXELS, isSquare: true });
  await runtime.services.fileStore.writeObject(getObjectKey(userId), Readable.from(photo.bytes));

  const scope = createScope(runtime);
  const { matchedCount } = await getUnscopedCollection(scope, userCollection).updateOne(
    { _id: userId, deletedAt: { $exists: false } },
    { $set: { photoId: randomUUID() } },
  );
  if (matchedCount === 0) {
    await removePhoto(scope, userId);
    throw createNotFoundError();
  }
  publishChange(scope, [`user:${userId}`], ['account']);
}

export function createPhotoUploadRouter(runtime: Runtime): Router {
  return express.Router().put(
    `${UPLOAD_PATH_PREFIX}/:token`,
    async (request, response, next) => {
      const scope = createScope(runtime);
      const claims = await runtime.tokens.verifyToken<{ userId: string }>(
        TOKEN_PURPOSE,
        request.params.token,
        scope.now,
      );
      if (!claims) throw createError('GONE', 'files.uploadExpired');
      await getRateCounter(scope, UPLOAD_RATE_LIMIT, claims.userId).consumeAttempt();
      response.locals.userId = claims.userId;
      next();
    },
    express.raw({ type: () => true, limit: MAX_FILE_BYTES, inflate: false }),
    async (request, response) => {
      const bytes = Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
      await savePhoto(runtime, String(response.locals.userId), bytes);
      response.status(204).end();
    },
  );
}
