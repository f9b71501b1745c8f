import { english, LANGUAGE_CODES, loadLanguage, type Language } from '@tuition/core/i18n';
import type { Request } from 'express';
import type { Scope } from './scope';

export async function loadLanguages(): Promise<Map<string, Language>> {
  const languages = await Promise.all(LANGUAGE_CODES.map(loadLanguage));
  return new Map(languages.map((language) => [language.code, language]));
}

/** Returns a copy of `scope` that renders text in `languageCode`, or in English when that is unknown. */
export function applyLanguage<Base extends Scope>(scope: Base, languageCode = english.code): Base {
  const language = scope.runtime.languages.get(languageCode) ?? english;
  return { ...scope, language, translate: language.translate };
}

export function getAcceptedLanguageCode(request: Pick<Request, 'acceptsLanguages'>): string {
  return request.acceptsLanguages(...LANGUAGE_CODES) || english.code;
}
