import type { PushConfig, PushMessage, PushTarget } from '@tuition/core/notifications';

export type PushPermission = 'granted' | 'denied' | 'undetermined';
export type OpenedPush = Pick<PushMessage, 'notificationId' | 'path'>;

export interface Push {
  /** True when the system shows a push even while the app is in use. */
  showsInForeground: boolean;
  /** False when the device, or the server's `config`, has no push service for this platform. */
  isAvailable(config: PushConfig): boolean;
  getPermission(): Promise<PushPermission>;
  /** Call it from a tap: browsers ignore a request without one. */
  requestPermission(): Promise<PushPermission>;
  /** Needs a granted permission and a connection. */
  subscribe(config: PushConfig): Promise<PushTarget>;
  /** Invalidates this device's target, if it has one. It may fail without a connection. */
  unsubscribe(): Promise<void>;
  /** Stops or resumes showing the pushes that arrive. Muting needs no connection and lasts across restarts. */
  setMuted(isMuted: boolean): Promise<void>;
  /** Reports each tapped push, including the one that started the app. Returns the function that stops it. */
  addOpenListener(listener: (push: OpenedPush) => void): () => void;
}
