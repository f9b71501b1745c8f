/** Tokens of private links. A token is a record's id and its signature, so the database holds no secret. */
import { timingSafeEqual } from 'node:crypto';
import type { Filter } from 'mongodb';
import type { CollectionDefinition, TenantDocument } from '../db';
import { createNotFoundError } from '../errors';
import type { Scope } from '../scope';
import { createWorkspaceScope, findWithWorkspace } from './crossWorkspace';

const ID_LENGTH = 24;
const SIGNATURE_BYTES = 16;
const TOKEN_PATTERN = /^[0-9a-f]{56}$/;

export function buildLinkToken(scope: Scope, purpose: string, recordId: string): string {
  const hash = Buffer.from(scope.runtime.tokens.hashSecret(purpose, recordId), 'base64url');
  // Hexadecimal, because chat apps read the `_` of base64url as formatting.
  return recordId + hash.toString('hex', 0, SIGNATURE_BYTES);
}

/** Returns the record id in `token`, or throws a 404 error. Deleting that record revokes the link. */
function verifyLinkToken(scope: Scope, purpose: string, token: string): string {
  if (!TOKEN_PATTERN.test(token)) throw createNotFoundError();
  const recordId = token.slice(0, ID_LENGTH);
  const expectedToken = buildLinkToken(scope, purpose, recordId);
  if (!timingSafeEqual(Buffer.from(token), Buffer.from(expectedToken))) throw createNotFoundError();
  return recordId;
}

/** Loads the record of a token whose purpose is its collection's name, and enters that record's workspace. */
export async function openLink<Stored extends TenantDocument>(
  publicScope: Scope,
  definition: CollectionDefinition<Stored>,
  token: string,
) {
  const filter = { _id: verifyLinkToken(publicScope, definition.name, token) } as Filter<Stored>;
  const [record] = await findWithWorkspace(publicScope, definition, filter);
  if (!record) throw createNotFoundError();
  return { scope: createWorkspaceScope(publicScope, record.workspace), record };
}
