import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { enIN } from 'date-fns/locale/en-IN';
import { parseISO } from 'date-fns/parseISO';
import { createInstance } from 'i18next';
import { en } from './en';

export type Messages = typeof en;

type WithoutPluralSuffix<Key extends string> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;
type LeafPaths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string
    ? WithoutPluralSuffix<Key>
    : `${Key}.${LeafPaths<Tree[Key]>}`;
}[keyof Tree & string];

export type MessageKey = LeafPaths<Messages>;
export type MessageParams = Record<string, string | number>;

/** Text that is stored or sent untranslated, so that each reader gets their own language. */
export interface Message {
  key: MessageKey;
  params?: MessageParams;
}

export type Translate = (key: MessageKey, params?: MessageParams) => string;

/** The default export of a language's file. Patterns are those of date-fns `format`. */
export interface LanguageDefinition {
  /** An ISO 639-1 code. */
  code: string;
  messages: Messages;
  dateLocale: Locale;
  datePattern: string;
  /** `hour` is 0 to 23. */
  getTimePattern: (hour: number) => string;
}

const DATE_STYLES = ['date', 'time', 'dateTime', 'month'] as const;
type DateStyle = (typeof DATE_STYLES)[number];

export interface Language {
  code: string;
  dateLocale: Locale;
  translate: Translate;
  /** `isoText` is a month, a date, a wall-clock time (`YYYY-MM-DDTHH:mm`) or an instant. */
  formatDate: (isoText: string, style: DateStyle) => string;
}

export function createLanguage(definition: LanguageDefinition): Language {
  const { code, messages, dateLocale, datePattern, getTimePattern } = definition;

  function formatDate(isoText: string, style: DateStyle): string {
    const date = parseISO(isoText);
    const timePattern = getTimePattern(date.getHours());
    const patterns = {
      date: datePattern,
      time: timePattern,
      dateTime: `${datePattern}, ${timePattern}`,
      month: 'MMMM yyyy',
    };
    return format(date, patterns[style], { locale: dateLocale });
  }

  const instance = createInstance();
  void instance.init({
    lng: code,
    resources: { [code]: { translation: messages } },
    initAsync: false,
    nsSeparator: false,
    // The result is plain text. HTML pages escape it where they insert it.
    interpolation: { escapeValue: false },
  });
  // A placeholder such as `{{start, dateTime}}` takes ISO text, so a stored message has no language.
  for (const style of DATE_STYLES)
    instance.services.formatter?.add(style, (isoText: string) => formatDate(isoText, style));

  // `replace` keeps parameter names such as `context` from being read as i18next options.
  const translate: Translate = (key, params) =>
    instance.t(key, { replace: params, count: typeof params?.count === 'number' ? params.count : undefined });
  return { code, dateLocale, translate, formatDate };
}

const englishDefinition: LanguageDefinition = {
  code: 'en',
  messages: en,
  dateLocale: enIN,
  datePattern: 'dd/MM/yyyy',
  getTimePattern: () => 'h:mm a',
};

export const english = createLanguage(englishDefinition);
export const translateToEnglish = english.translate;

export function isMessageKey(text: string): text is MessageKey {
  return translateToEnglish(text as MessageKey) !== text;
}
