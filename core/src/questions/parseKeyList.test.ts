import { expect, test } from 'vitest';
import { serializeAnswerKey } from './answerKey';
import { parseKeyList } from './parseKeyList';

function readKeys(text, digitMeaning = 'numbers') {
  return parseKeyList(text, digitMeaning).entries.map(({ key }) => serializeAnswerKey(key));
}

test.each([
  'BCD',
  'b c d',
  'B, C, D',
  'B\r\nC\r\nD\r\n',
  '1. B 2. C 3. D',
  '1-b, 2-c, 3-d',
  '1B 2C 3D',
  'Q1) (b)\nQ2) (c)\nQ3) (d)',
  '1\tB\n2\tC\n3\tD',
  'Key for Test 3\n01. B\n02. C\n03. D',
  '1. (2) 2. (3) 3. (4)',
  '१. B २. C ३. D',
  '1 - B 2 - C 3 - D',
])('%j is B, C, D', (text) => {
  expect(readKeys(text)).toEqual(['B', 'C', 'D']);
});

test.each([
  ['1. A, C 2. B or D 3. 45.8 +- 0.2', ['AC', 'B or D', '45.8 ± 0.2']],
  ['1. 1 to 2.5\n2. -3', ['1 – 2.5', '-3']],
  ['1. 2.5 2. 3.5', ['2.5', '3.5']],
  ['1 -5\n2 7', ['-5', '7']],
])('%j is %j', (text, expected) => {
  expect(readKeys(text)).toEqual(expected);
});

test('a section keeps its printed numbers', () => {
  expect(parseKeyList('31. A 32. B', null).entries.map(({ number }) => number)).toEqual([31, 32]);
});

test('bare digits are refused until their meaning is chosen', () => {
  expect(parseKeyList('1. 3 2. 4', null).problem).toEqual({ key: 'exams.ambiguousKey' });
});

test('bare digits can mean options', () => {
  expect(readKeys('1. 2 2. 3 3. 1', 'options')).toEqual(['B', 'C', 'A']);
});

test.each([
  ['', 1],
  ['1. A 3. B', 1],
  ['1. A 2. E', 2],
  ['1. A 2.', 2],
  ['ABCD ABCD', 1],
  ['1. 1/2', 1],
  ['1. A\n2. B\n2. C', 2],
])('%j is refused at question %d', (text, number) => {
  expect(parseKeyList(text, 'numbers').problem).toEqual({ key: 'exams.unreadableKey', params: { number } });
});
