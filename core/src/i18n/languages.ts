import { createLanguage, english, type Language, type LanguageDefinition } from './translate';

interface Translation {
  code: string;
  /** In the language itself. It is listed here so that the choice can be shown before the file is loaded. */
  name: string;
  load: () => Promise<{ default: LanguageDefinition }>;
}

export const TRANSLATIONS: Translation[] = [{ code: 'hi', name: 'हिन्दी', load: () => import('./hi') }];

export const LANGUAGES = [{ code: english.code, name: 'English' }, ...TRANSLATIONS];
export const LANGUAGE_CODES = LANGUAGES.map(({ code }) => code);

/** Returns the code of the first supported language among BCP 47 `tags` such as `hi-IN`, or that of English. */
export function matchLanguageCode(tags: readonly string[]): string {
  const codes = tags.map((tag) => tag.toLowerCase().replace(/[-_].*/, ''));
  return codes.find((code) => LANGUAGE_CODES.includes(code)) ?? english.code;
}

/** Returns English when `code` has no translation. */
export async function loadLanguage(code: string): Promise<Language> {
  const translation = TRANSLATIONS.find((candidate) => candidate.code === code);
  return translation ? createLanguage((await translation.load()).default) : english;
}
