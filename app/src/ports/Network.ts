export interface Network {
  /** Calls `listener` with the current state and on every change. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
