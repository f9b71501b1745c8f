import { cloneDeep } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import fc from 'fast-check';

const UNUSUAL_TEXTS = [
  ' ',
  '\u0000',
  '$name',
  '((.*[\\',
  '__proto__',
  '{{count}} $t(errors)',
  '<img src=x>',
  '-1',
  '1e999',
  '0000-00-00',
  '2027-02-30',
  '9999-12-31T23:59:59Z',
  'f'.repeat(24),
  'x'.repeat(3_000),
];
const UNUSUAL_VALUES = [
  undefined,
  null,
  '',
  '\uD800',
  true,
  0,
  -1,
  0.005,
  1e21,
  [],
  [[]],
  [null],
  {},
  { $gt: '' },
];

/** What a URL's path or query string can carry. */
export const unusualTextArbitrary = fc.oneof(
  { weight: 5, arbitrary: fc.constantFrom(...UNUSUAL_TEXTS) },
  { weight: 1, arbitrary: fc.string({ unit: 'grapheme', minLength: 3 }) },
);
export const unusualJsonArbitrary = fc.oneof(
  unusualTextArbitrary,
  fc.constantFrom<unknown>(...UNUSUAL_VALUES),
);

function listFieldPaths(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  const entries = Object.entries(Array.isArray(value) ? value.slice(0, 1) : value);
  return entries.flatMap(([key, child]) => [[key], ...listFieldPaths(child).map((path) => [key, ...path])]);
}

/** Returns copies of `input` in which one field, at any depth, is replaced by a seeded unusual value. */
export function mutateInput(
  input: object,
  getArbitrary: (fieldPath: string[]) => fc.Arbitrary<unknown>,
  seed: number,
) {
  return listFieldPaths(input).flatMap((fieldPath, index) =>
    fc.sample(getArbitrary(fieldPath), { numRuns: 6, seed: seed + index, unbiased: true }).map((value) => ({
      description: `${fieldPath.join('.')} = ${JSON.stringify(value)?.slice(0, 40)}`,
      input: set(cloneDeep(input), fieldPath, value),
    })),
  );
}
