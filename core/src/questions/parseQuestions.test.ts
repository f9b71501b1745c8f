import { expect, test } from 'vitest';
import { parseQuestions } from './parseQuestions';

const OPTIONS = '(a) 6 m (b) 9 m (c) 12 m';
const parseFirstQuestion = (text) => parseQuestions(text).questions[0];

test.each(['\n', '\n\n'])('Aiken questions separated by %j need no numbers', (separator) => {
  const text = [
    'Unit of force?\nA. joule\nB. newton\nANSWER: B',
    'Unit of work?\nA) joule\nB) watt\nANSWER: A',
  ].join(separator);
  expect(parseQuestions(text).questions).toMatchObject([
    { text: 'Unit of force?', options: ['joule', 'newton'], key: ['B'] },
    { text: 'Unit of work?', options: ['joule', 'watt'], key: ['A'] },
  ]);
});

test.each([
  'Ans: b',
  'Ans. (B)',
  'Answer - b',
  'Ans:- b',
  'Ans b',
  'Correct answer: option 2',
  'उत्तर: (२)',
  'Ans: (b) 9 m',
  'Ans: 9 m',
])('%j names option B', (line) => {
  expect(parseFirstQuestion(`1. How far?\n${OPTIONS}\n${line}`).key).toEqual(['B']);
});

test.each([
  ['Ans: -5', '-5'],
  ['Answer -5', '-5'],
  ['Answer - 5', '5'],
  ['Ans: −5', '-5'],
  ['Ans: 2 to 3', '2 – 3'],
])('%j is the numerical key %s', (line, expected) => {
  expect(parseFirstQuestion(`1. Find x.\n${line}`).key).toEqual([expected]);
});

test('an option label inside maths does not start an option', () => {
  expect(parseFirstQuestion('1. Pick.\n(a) $2 (b) c$ (b) $d$\nAns: a').options).toEqual(['$2 (b) c$', '$d$']);
});

test('numbered statements before the options belong to the question', () => {
  expect(
    parseFirstQuestion('1. Which hold?\n1. Light bends.\n2. Sound bends.\n(a) One (b) Both\nAns: b'),
  ).toMatchObject({
    text: 'Which hold?\n1. Light bends.\n2. Sound bends.',
    options: ['One', 'Both'],
  });
});

test('a solution keeps its later paragraphs', () => {
  expect(parseFirstQuestion('1. Find x.\nAns: 2\nSol: Add 1.\n\nThen halve.').solution).toBe(
    'Add 1.\nThen halve.',
  );
});

test.each([
  [OPTIONS, 'noAnswer'],
  [`${OPTIONS}\nAns: d`, 'invalidAnswer'],
  ['Ans: 1/2', 'invalidAnswer'],
  ['Ans:-5', 'invalidAnswer'],
  ['(a) 2 (b) 4 (c) 1\nAns: 2', 'invalidAnswer'],
  ['(a) 6 m\n(c) 12 m\nAns: a', 'invalidOptions'],
])('a question with %j is reported as %s, and the next is kept', (lines, reason) => {
  expect(parseQuestions(`Title\n\n1. How far?\n${lines}\n\n2. Find x.\nAns: 2`)).toMatchObject({
    problems: [{ line: 3, reason }],
    questions: [{ text: 'Find x.' }],
  });
});
