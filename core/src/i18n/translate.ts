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

export function createTranslate(language: string, messages: Messages): Translate {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: messages } },
    initAsync: false,
    nsSeparator: false,
    // The result is plain text. HTML pages escape it where they insert it.
    interpolation: { escapeValue: false },
  });
  // `replace` keeps parameter names such as `context` from being read as i18next options.
  return (key, params) =>
    instance.t(key, { replace: params, count: typeof params?.count === 'number' ? params.count : undefined });
}

export const translateToEnglish = createTranslate('en', en);

export function isMessageKey(text: string): text is MessageKey {
  return translateToEnglish(text as MessageKey) !== text;
}
