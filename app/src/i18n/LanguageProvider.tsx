import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { useAdapters } from '../ports/DeviceAdapters';
import { LanguageContext } from './language';
import { getCurrentLanguage, restoreLanguage, subscribeToLanguage } from './languageStore';

/** Renders nothing until the language is loaded, so that no screen appears in English first. */
export function LanguageProvider({ children }: { children: ReactNode }) {
  const { storage, deviceLanguage } = useAdapters();
  const language = useSyncExternalStore(subscribeToLanguage, getCurrentLanguage);

  useEffect(() => {
    void restoreLanguage(storage, deviceLanguage);
  }, [storage, deviceLanguage]);

  useEffect(() => {
    if (language) deviceLanguage.declareLanguage(language.code);
  }, [language, deviceLanguage]);

  return language && <LanguageContext value={language}>{children}</LanguageContext>;
}
