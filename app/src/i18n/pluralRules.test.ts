import { loadLanguage } from '@tuition/core/i18n';
import { expect, onTestFinished, test } from 'vitest';

test("the phone's polyfill gives Hindi plurals to an engine without Intl.PluralRules", async () => {
  const { PluralRules } = Intl;
  onTestFinished(() => {
    Intl.PluralRules = PluralRules;
  });
  delete Intl.PluralRules;
  await import('intl-pluralrules');

  const { translate } = await loadLanguage('hi');
  expect([0, 1, 2].map((count) => translate('files.monthCount', { count }))).toEqual([
    '0 महीना',
    '1 महीना',
    '2 महीने',
  ]);
});
