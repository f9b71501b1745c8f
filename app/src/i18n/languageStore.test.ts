import { expect, test } from 'vitest';
import { chooseLanguage, getCurrentLanguage, restoreLanguage } from './languageStore';

const hindiDevice = { listPreferredTags: () => ['hi-IN'] };

function createStorage() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
  };
}

test("a stored choice outranks the device's language", async () => {
  const storage = createStorage();
  await chooseLanguage(storage, 'en');
  await restoreLanguage(storage, hindiDevice);
  expect(getCurrentLanguage().code).toBe('en');
});

test("the first start takes the device's language", async () => {
  await restoreLanguage(createStorage(), hindiDevice);
  expect(getCurrentLanguage().code).toBe('hi');
});

test('the app starts in English when storage fails', async () => {
  await restoreLanguage({ getItem: () => Promise.reject(new Error('Storage is blocked')) }, hindiDevice);
  expect(getCurrentLanguage().code).toBe('en');
});

test('the later of two quick choices wins', async () => {
  const storage = createStorage();
  await Promise.all([chooseLanguage(storage, 'hi'), chooseLanguage(storage, 'en')]);
  expect(getCurrentLanguage().code).toBe('en');
});
