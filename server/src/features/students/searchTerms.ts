import { parsePhone, toAsciiDigits } from '@tuition/core/common';
import type { StudentFields } from '@tuition/core/enrolments';
import toAscii from 'any-ascii';
import { compact, escapeRegExp, uniq } from 'es-toolkit';

const MIN_PHONETIC_KEY_LENGTH = 2;
const MAX_SEARCH_WORDS = 6;
/** A phone is found by the start of its national number, or by its last five or four digits. */
const PHONE_SUFFIX_LENGTHS = [10, 5, 4];

/** Splits text into lower-case words without Latin accents, nuktas, apostrophes or zero-width characters. */
export function splitWords(text: string): string[] {
  const foldedText = toAsciiDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036F]|\u093C|['’`]|\p{Cf}/gu, '');
  return foldedText.match(/[\p{L}\p{M}]+|\p{N}+/gu) ?? [];
}

function isLatinWord(word: string): boolean {
  return /^[a-z\d]+$/.test(word);
}

/** Reduces a word to the consonants that its spellings share: both "shraddha" and "श्रद्धा" give "srd". */
function getPhoneticKey(word: string): string {
  const equivalents: Record<string, string> = { f: 'p', m: 'n', q: 'k', w: 'v', x: 'ks', z: 'j' };
  return toAscii(word)
    .toLowerCase()
    .replace(/^[aeiou]/, '_')
    .replace(/[aeiouhy]|[^a-z_]/g, '')
    .replace(/./g, (letter) => equivalents[letter] ?? letter)
    .replace(/(.)\1+/g, '$1');
}

function buildPhoneticTerm(word: string, script: 'latin' | 'other'): string | null {
  const key = getPhoneticKey(word);
  return key.length < MIN_PHONETIC_KEY_LENGTH ? null : `${script}:${key}`;
}

/** Returns the terms under which one word of a name is stored. */
export function listStoredTerms(word: string): string[] {
  return compact([`word:${word}`, buildPhoneticTerm(word, isLatinWord(word) ? 'latin' : 'other')]);
}

/** Returns the stored terms that `word` matches: itself, and its sound in the other kind of script. */
export function listLookupTerms(word: string): string[] {
  return compact([`word:${word}`, buildPhoneticTerm(word, isLatinWord(word) ? 'other' : 'latin')]);
}

export function buildEmailTerm(email: string): string {
  return `email:${email}`;
}

function buildRollNumberTerm(text: string): string {
  return `roll:${splitWords(text)
    .join('')
    .replace(/^0+(?=.)/, '')}`;
}

export function buildSearchTerms({ name, rollNumber, phone, guardianPhone, email }: StudentFields): string[] {
  return uniq([
    ...splitWords(name).flatMap(listStoredTerms),
    ...compact([phone, guardianPhone]).flatMap((number) =>
      PHONE_SUFFIX_LENGTHS.map((length) => `phone:${number.slice(-length)}`),
    ),
    ...compact([rollNumber && buildRollNumberTerm(rollNumber), email && buildEmailTerm(email)]),
  ]);
}

function buildPrefixFilter(prefixes: string[]) {
  return { searchTerms: { $in: prefixes.map((prefix) => new RegExp(`^${escapeRegExp(prefix)}`)) } };
}

/** Matches a name whose words start with those of `search`, or the start of a roll number or phone. */
export function buildSearchFilter(search: string, { includesPhones }: { includesPhones: boolean }) {
  const words = splitWords(search).slice(0, MAX_SEARCH_WORDS);
  if (words.length === 0) return buildPrefixFilter([]);
  const phoneDigits = parsePhone(search)?.slice(-10) ?? splitWords(search.replace(/^\+91/, '')).join('');
  const isPhoneSearch = includesPhones && /^\d{4,}$/.test(phoneDigits);
  return {
    $or: [
      { $and: words.map((word) => buildPrefixFilter(listLookupTerms(word))) },
      buildPrefixFilter(compact([buildRollNumberTerm(search), isPhoneSearch && `phone:${phoneDigits}`])),
    ],
  };
}
