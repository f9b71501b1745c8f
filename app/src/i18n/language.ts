import { translateToEnglish, type Translate } from '@tuition/core/i18n';
import type { Locale } from 'date-fns';
import { enIN } from 'date-fns/locale/en-IN';
import { createContext, useContext } from 'react';

interface Language {
  translate: Translate;
  dateLocale: Locale;
}

const LanguageContext = createContext<Language>({ translate: translateToEnglish, dateLocale: enIN });

export function useLanguage(): Language {
  return useContext(LanguageContext);
}

export function useTranslate(): Translate {
  return useLanguage().translate;
}
