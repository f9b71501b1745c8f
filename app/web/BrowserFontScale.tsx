import { useSyncExternalStore, type ReactNode } from 'react';
import { BrowserFontScaleContext } from '../src/ui/theme';

const DEFAULT_FONT_SIZE = 16;

function readFontScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;
}

/** A browser has no event for its font size setting, but an element that is sized in `rem` follows it. */
function subscribeToFontScale(listener: () => void): () => void {
  const probe = document.body.appendChild(document.createElement('div'));
  probe.style.width = '1rem';
  const observer = new ResizeObserver(listener);
  observer.observe(probe);
  return () => {
    observer.disconnect();
    probe.remove();
  };
}

/** Makes the app's text follow the browser's font size setting, as it follows the font scale on a phone. */
export function BrowserFontScale({ children }: { children: ReactNode }) {
  const fontScale = useSyncExternalStore(subscribeToFontScale, readFontScale);
  return <BrowserFontScaleContext value={fontScale}>{children}</BrowserFontScaleContext>;
}
