/** Where each account's data lies on the device. A version in a prefix changes only with a migration. */
export const QUERY_CACHE_KEY_PREFIX = 'cache:';

export function getQueryCacheKey(userId: string): string {
  return QUERY_CACHE_KEY_PREFIX + userId;
}

export function getOutboxKeyPrefix(userId: string): string {
  return `outbox:v1:${userId}:`;
}

export function getDraftKeyPrefix(userId: string): string {
  return `draft:v1:${userId}:`;
}

export function getDownloadsDirectory(userId: string): string {
  return `${userId}/downloads`;
}

export function getUnsentDirectory(userId: string): string {
  return `${userId}/unsent`;
}
