import { expect, test } from 'vitest';
import { getShortName } from './getShortName';

test.each([
  ['Aarav Mehta', 'Diya Mehta', 'Aarav'],
  ['Mohammed Zaid Khan', 'mohammed Ali Khan', 'Zaid'],
  ['K.S. Ramesh', 'Suresh', 'Ramesh'],
  ['श्रद्धा त्रिपाठी', 'आरव त्रिपाठी', 'श्रद्धा'],
  ['A. Kumar', 'B. Kumar', 'A. Kumar'],
])('%s beside %s is shortened to %s', (name, otherName, expectedName) => {
  expect(getShortName(name, [otherName])).toBe(expectedName);
});
