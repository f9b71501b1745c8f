import { expect, test } from 'vitest';
import { parseJoinCode } from './joinCode';

test.each([
  'k7mpq2rt',
  ' K7MP Q2RT ',
  'k7mp-q2rt',
  'https://classes.example/join/K7MPQ2RT?source=chat',
  'Join Maths: https://classes.example/join/K7MPQ2RT\nOr type the code',
])('extracts the code from "%s"', (text) => {
  expect(parseJoinCode(text)).toBe('K7MPQ2RT');
});

test.each(['', 'K7MPQ2R', 'K7MPQ2RTX', 'upi://pay?pa=tutor@bank'])('finds no code in "%s"', (text) => {
  expect(parseJoinCode(text)).toBeNull();
});
