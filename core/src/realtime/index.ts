import type { Contract } from '../contract';

/** A top-level key of the contract. A change event makes the app refetch that key's queries. */
export type ResourceName = keyof Contract;

export const SOCKET_PATH = '/api/socket';

export interface ServerEvents {
  changed: (resources: ResourceName[]) => void;
  /** A change that many apps hear at once. Each refetches at a random moment within `spreadMs`. */
  changedInBulk: (resources: ResourceName[], spreadMs: number) => void;
}
