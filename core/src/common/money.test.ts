import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatRupees, rupeesSchema } from './money';

test.each(['1500', '1,500', '₹1500', '1500/-', ' Rs. 1,500 ', '1500.00'])('parses "%s" as 1500', (text) => {
  expect(rupeesSchema.parse(text)).toBe(1500);
});

test.each([
  ['-5', 'validation.amountNegative'],
  ['1500.50', 'validation.amountFractional'],
  ['15,00', 'validation.amount'],
  ['', 'validation.amount'],
  ['99999999999', 'validation.amountTooLarge'],
])('rejects "%s" with %s', (text, expectedMessage) => {
  expect(rupeesSchema.safeParse(text).error?.issues[0].message).toBe(expectedMessage);
});

test('formats with Indian digit grouping', () => {
  fc.assert(
    fc.property(fc.nat(), (amount) => {
      expect(formatRupees(amount)).toBe(`₹${amount.toLocaleString('en-IN')}`);
    }),
  );
});

test('parses every amount that it formats', () => {
  fc.assert(
    fc.property(fc.nat(1_00_00_000), (amount) => {
      expect(rupeesSchema.parse(formatRupees(amount))).toBe(amount);
    }),
  );
});
