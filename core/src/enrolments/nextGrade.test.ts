import { expect, test } from 'vitest';
import { suggestNextGrade } from './nextGrade';

test.each([
  ['Class 9', 'Class 10'],
  ['कक्षा 8', 'कक्षा 9'],
  ['2nd', '3rd'],
  ['11th Science', '12th Science'],
  ['Std IX', 'Std X'],
  ['Class 12', 'Class 12'],
  ['XII', 'XII'],
  ['JEE 2027', 'JEE 2027'],
])('suggestNextGrade maps "%s" to "%s"', (grade, expected) => {
  expect(suggestNextGrade(grade)).toBe(expected);
});
