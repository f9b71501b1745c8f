import { flattenObject, omit, union, uniq } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { en, english, loadLanguage, matchLanguageCode, TRANSLATIONS } from '.';
import hindiDefinition from './hi';

const englishTexts = flattenObject(en);
const hindi = await loadLanguage('hi');

function listPlaceholders(text) {
  return uniq(text.match(/\{\{.*?\}\}/g) ?? []).sort();
}

/** English writes "1" in a `_one` form. A translation needs `{{count}}`, because its form may cover other counts. */
function listExpectedPlaceholders(key) {
  const hasCount = englishTexts[key.replace(/_one$/, '_other')].includes('{{count}}');
  return listPlaceholders(englishTexts[key] + (hasCount ? '{{count}}' : ''));
}

function listMismatches(texts) {
  return union(Object.keys(englishTexts), Object.keys(texts)).flatMap((key) => {
    if (!(key in englishTexts)) return `${key} is not an English key`;
    if (!texts[key]) return `${key} is missing`;
    const expected = listExpectedPlaceholders(key).join(' ');
    return listPlaceholders(texts[key]).join(' ') === expected
      ? []
      : `${key} needs the placeholders [${expected}]`;
  });
}

describe.each(TRANSLATIONS)('the translation $code', ({ code, load }) => {
  test('has the keys and placeholders of the English', async () => {
    expect(listMismatches(flattenObject((await load()).default.messages))).toEqual([]);
  });

  test('is listed under its own code', async () => {
    expect((await load()).default.code).toBe(code);
  });
});

describe('the comparison with the English', () => {
  const texts = flattenObject(hindiDefinition.messages);

  test('reports a missing key', () => {
    expect(listMismatches(omit(texts, ['common.save']))).toContain('common.save is missing');
  });

  test.each([
    ['an unknown key', 'common.unknown', 'कुछ'],
    ['an empty text', 'common.save', ''],
    ['a renamed placeholder', 'home.greeting', 'नमस्ते, {{student}}'],
    ['a placeholder without its format', 'fees.monthlyFeeFor', '{{batch}}, {{month}}'],
    ['a literal count', 'team.batchCount_one', '1 बैच'],
  ])('reports %s', (_description, key, text) => {
    expect(listMismatches({ ...texts, [key]: text })).toContainEqual(expect.stringContaining(key));
  });
});

test.each([
  [['hi-IN', 'en'], 'hi'],
  [['en-IN', 'hi'], 'en'],
  [['ta-IN', 'hi_IN'], 'hi'],
  [['hil-PH'], 'en'],
  [[], 'en'],
])('the device languages %j select %s', (tags, expectedCode) => {
  expect(matchLanguageCode(tags)).toBe(expectedCode);
});

test('an unknown code loads English', async () => {
  expect(await loadLanguage('xx')).toBe(english);
});

test.each([
  ['2037-01', 'month', 'January 2037', 'जनवरी 2037'],
  ['2037-01-05', 'date', '05/01/2037', '5 जनवरी 2037'],
  ['2037-01-05T00:30', 'time', '12:30 AM', 'रात 12:30'],
  ['2037-01-05T07:00', 'time', '7:00 AM', 'सुबह 7:00'],
  ['2037-01-05T12:00', 'time', '12:00 PM', 'दोपहर 12:00'],
  ['2037-01-05T20:00', 'time', '8:00 PM', 'रात 8:00'],
  ['2037-01-05T16:00', 'dateTime', '05/01/2037, 4:00 PM', '5 जनवरी 2037, शाम 4:00'],
])('%s in the style %s is %s or %s', (isoText, style, ...expectedTexts) => {
  expect([english, hindi].map((language) => language.formatDate(isoText, style))).toEqual(expectedTexts);
});

test("a message's date parameter is formatted in its reader's language", () => {
  const params = { batch: 'JEE', month: '2037-03' };
  expect([english, hindi].map(({ translate }) => translate('fees.monthlyFeeFor', params))).toEqual([
    'JEE, March 2037',
    'JEE, मार्च 2037',
  ]);
});
