import { english, type Language, type Translate } from '@tuition/core/i18n';
import { createContext, useContext } from 'react';

export const LanguageContext = createContext(english);

export function useLanguage(): Language {
  return useContext(LanguageContext);
}

export function useTranslate(): Translate {
  return useLanguage().translate;
}
