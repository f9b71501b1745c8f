import { createStore, get, set } from 'idb-keyval';

// The page and the service worker share this flag, and a worker has no localStorage.
const store = createStore('tuition-push', 'push');
const IS_MUTED_KEY = 'isMuted';

export async function isPushMuted(): Promise<boolean> {
  return (await get<boolean>(IS_MUTED_KEY, store)) ?? false;
}

export function setPushMuted(isMuted: boolean): Promise<void> {
  return set(IS_MUTED_KEY, isMuted, store);
}
