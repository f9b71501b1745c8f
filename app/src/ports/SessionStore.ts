import type { Session } from '@tuition/core/auth';

export interface SessionStore {
  readSession(): Promise<Session | null>;
  writeSession(session: Session): Promise<void>;
  clearSession(): Promise<void>;
  /** Calls `listener` when another browser tab signs in or out. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}
