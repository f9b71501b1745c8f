import { useDraft } from '../offline/useDraft';

export const STUDY_AREA = 'study';

/** The area is a workspace id, or `STUDY_AREA`. It selects the side bar, and the home on the next start. */
export function useCurrentArea() {
  const { isLoaded, draft, updateDraft } = useDraft<{ area: string | null }>('area', { area: null });
  function setArea(area: string) {
    if (area !== draft.area) void updateDraft({ area });
  }
  return { isLoaded, area: draft.area, setArea };
}
