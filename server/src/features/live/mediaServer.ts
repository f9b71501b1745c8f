import { createError } from '../../errors';
import type { LiveRoom } from '../../ports/LiveRoom';
import type { Scope } from '../../scope';

/** Runs `operation` on the media server, and turns its failure into an error for the user. */
export async function callMediaServer<Result>(
  { runtime }: Scope,
  operation: (liveRoom: LiveRoom) => Result | Promise<Result>,
): Promise<Result> {
  const { liveRoom } = runtime.services;
  if (!liveRoom) throw createError('CONFLICT', 'live.notEnabled');
  try {
    return await operation(liveRoom);
  } catch (error) {
    runtime.logger.warn({ err: error }, 'Media server request failed');
    throw createError('BAD_GATEWAY', 'live.mediaUnavailable');
  }
}

export function checkMediaServer(scope: Scope): Promise<void> {
  return callMediaServer(scope, (liveRoom) => liveRoom.checkHealth());
}
