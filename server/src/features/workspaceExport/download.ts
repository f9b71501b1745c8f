import { pipeline } from 'node:stream/promises';
import { MINUTE_MS } from '@tuition/core/common';
import { Router } from 'express';
import { createScope } from '../../access/crossWorkspace';
import { authorizeCaller } from '../../access/guard';
import { createError } from '../../errors';
import { getRateCounter, type RateLimit } from '../../http';
import { applyLanguage } from '../../language';
import type { Runtime, StaffScope } from '../../scope';
import { streamArchive, toPathSegment } from './streamArchive';

const DOWNLOAD_PATH = '/api/workspace-exports';
const TOKEN_PURPOSE = 'workspace-export';
const TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
/** The deadline of the archive's database reads. Stored files are streamed after them. */
const EXPORT_TIMEOUT_MS = 120 * MINUTE_MS;
const DOWNLOAD_LIMIT: RateLimit = { name: 'workspace-exports', maxAttempts: 10, windowSeconds: 3_600 };

interface DownloadClaims {
  workspaceId: string;
  userId: string;
  sessionId: string;
  includesFiles: boolean;
  /** The link opens in a browser, whose language may differ from the app's. */
  languageCode: string;
}

export async function createDownloadPath(scope: StaffScope, includesFiles: boolean): Promise<string> {
  const { userId, sessionId } = scope;
  const claims = {
    workspaceId: scope.workspace._id,
    userId,
    sessionId,
    includesFiles,
    languageCode: scope.language.code,
  } satisfies DownloadClaims;
  const expiresAt = new Date(scope.now.getTime() + TOKEN_LIFETIME_MS);
  return `${DOWNLOAD_PATH}/${await scope.runtime.tokens.signToken(TOKEN_PURPOSE, claims, expiresAt)}`;
}

export function createDownloadRouter(runtime: Runtime): Router {
  return Router().get(`${DOWNLOAD_PATH}/:token`, async (request, response) => {
    const requestScope = createScope(runtime, EXPORT_TIMEOUT_MS);
    const claims = await runtime.tokens.verifyToken<DownloadClaims>(
      TOKEN_PURPOSE,
      request.params.token,
      requestScope.now,
    );
    if (!claims) throw createError('GONE', 'workspaceExport.expired');
    const { workspaceId, userId, sessionId, includesFiles, languageCode } = claims;
    // The guard runs again, because the owner may have signed out or transferred the workspace.
    const scope = await authorizeCaller(
      { ...applyLanguage(requestScope, languageCode), userId, sessionId },
      { staff: 'workspace.manage' },
      { workspaceId },
    );
    await getRateCounter(scope, DOWNLOAD_LIMIT, workspaceId).consumeAttempt();

    const archive = await streamArchive(scope, includesFiles);
    response
      .attachment(`${toPathSegment(scope.workspace.name)} ${scope.today}.zip`)
      .set('cache-control', 'no-store');
    await pipeline(archive, response).catch((error: unknown) =>
      runtime.logger.warn({ err: error, workspaceId }, 'Workspace export did not complete'),
    );
  });
}
