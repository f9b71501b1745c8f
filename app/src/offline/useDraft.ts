import { useEffect, useRef, useState } from 'react';
import { useAdapters } from '../ports/DeviceAdapters';
import { useSession } from '../session';
import { getDraftKeyPrefix } from './storageKeys';

/** State that is written to the device on every change, so that it survives the app being killed. */
export function useDraft<Draft extends object>(name: string, emptyDraft: Draft) {
  const { storage } = useAdapters();
  const storageKey = getDraftKeyPrefix(useSession().userId) + name;
  const [loaded, setLoaded] = useState<{ storageKey: string; draft: Draft | null } | null>(null);
  // An update that follows an `await` must build on the newest draft, not on the one that its closure saw.
  const newestDraft = useRef<Draft | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void storage.getItem(storageKey).then((stored) => {
      if (!isCurrent) return;
      newestDraft.current = stored === null ? null : (JSON.parse(stored) as Draft);
      setLoaded({ storageKey, draft: newestDraft.current });
    });
    return () => {
      isCurrent = false;
    };
  }, [storage, storageKey]);

  function saveDraft(draft: Draft | null): Promise<void> {
    newestDraft.current = draft;
    setLoaded({ storageKey, draft });
    return draft === null
      ? storage.removeItem(storageKey)
      : storage.setItem(storageKey, JSON.stringify(draft));
  }

  const isLoaded = loaded?.storageKey === storageKey;
  return {
    /** Render the form only once this is true. */
    isLoaded,
    draftKey: storageKey,
    hasDraft: isLoaded && loaded.draft !== null,
    draft: (isLoaded ? loaded.draft : null) ?? emptyDraft,
    updateDraft: (changes: Partial<Draft>) =>
      saveDraft({ ...(newestDraft.current ?? emptyDraft), ...changes }),
    clearDraft: () => saveDraft(null),
  };
}
