import type { Session } from '@tuition/core/auth';

export interface SessionStore {
  readSession(): Promise<Session | null>;
  writeSession(session: Session): Promise<void>;
  clearSession(): Promise<void>;
}
