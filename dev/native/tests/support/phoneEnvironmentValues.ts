import type { NativeFixture } from './NativeFixture';

/** Set by `PhoneEnvironment.cjs`. */
declare const phoneEnvironment: {
  fixture: NativeFixture;
  /** `status` is null while the request is in flight. */
  requestLog: { method: string; url: string; status: number | null }[];
  transports: { WebSocket: unknown; XMLHttpRequest: unknown };
};

export const { fixture, requestLog, transports } = phoneEnvironment;
