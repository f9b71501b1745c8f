import { delay } from 'es-toolkit';
import { useAdapters } from '../ports/DeviceAdapters';
import { useSession } from '../session';
import { queueRevocation, sendRevocations } from './sessionRevocations';

/** A shared phone must be able to change hands without a signal. */
const REVOCATION_WAIT_MS = 3_000;

/**
 * Returns a function that signs out on this device, and revokes the session now or when the connection returns.
 * `SignedOutAccountCleanup` then deletes the cache. Drafts and the outbox stay for the account's next sign-in.
 */
export function useLeaveDevice(): () => Promise<void> {
  const adapters = useAdapters();
  const { token, endSession } = useSession();
  return async () => {
    await queueRevocation(adapters.storage, token);
    await Promise.race([sendRevocations(adapters), delay(REVOCATION_WAIT_MS)]);
    await endSession();
    adapters.resetLocation();
  };
}
