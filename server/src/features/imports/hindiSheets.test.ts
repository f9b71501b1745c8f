import { loadLanguage } from '@tuition/core/i18n';
import { importFieldSchema } from '@tuition/core/imports';
import { expect, test } from 'vitest';
import { matchColumnsByHeading } from './matchColumns';
import { isInactiveRow } from './parseRow';

const { translate } = await loadLanguage('hi');

test("the app's own Hindi headings are recognised", () => {
  const fields = importFieldSchema.options;
  expect(matchColumnsByHeading(fields.map((field) => translate(`students.fields.${field}`)))).toEqual(fields);
});

test.each([
  ['active', false],
  ['expired', true],
  ['rejected', true],
  ['removed', true],
])('a row exported in Hindi as %s is skipped: %s', (status, isSkipped) => {
  expect(isInactiveRow({ cells: { status: translate(`enrolments.statuses.${status}`) } })).toBe(isSkipped);
});
