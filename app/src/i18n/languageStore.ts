/** The device's language. It lives outside React because every API request carries it. */
import { english, loadLanguage, matchLanguageCode, type Language } from '@tuition/core/i18n';
import type { DeviceLanguage } from '../ports/DeviceLanguage';
import type { KeyValueStore } from '../ports/KeyValueStore';

const STORAGE_KEY = 'language';

const listeners = new Set<() => void>();
let currentLanguage: Language | null = null;
let requestedCode: string | null = null;

function setCurrentLanguage(language: Language): void {
  currentLanguage = language;
  for (const listener of listeners) listener();
}

/** Returns null until `restoreLanguage` has finished. */
export function getCurrentLanguage(): Language | null {
  return currentLanguage;
}

export function subscribeToLanguage(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Loads the stored choice, or else the device's language. The app starts in English when that fails. */
export async function restoreLanguage(storage: KeyValueStore, deviceLanguage: DeviceLanguage): Promise<void> {
  try {
    const storedCode = await storage.getItem(STORAGE_KEY);
    setCurrentLanguage(
      await loadLanguage(storedCode ?? matchLanguageCode(deviceLanguage.listPreferredTags())),
    );
  } catch {
    setCurrentLanguage(english);
  }
}

export async function chooseLanguage(storage: KeyValueStore, code: string): Promise<void> {
  requestedCode = code;
  const language = await loadLanguage(code);
  // A later choice supersedes one whose file was still loading.
  if (requestedCode !== code) return;
  await storage.setItem(STORAGE_KEY, code);
  setCurrentLanguage(language);
}
