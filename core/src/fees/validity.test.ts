import { sum } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDaysToDate } from '../common';
import { computeValidity, rebaseValidity } from './validity';

const FEE_INR = 1500;
const dateArbitrary = fc.nat(1_500).map((dayCount) => addDaysToDate('2036-01-01', dayCount));
const amountsArbitrary = fc.array(fc.integer({ min: 1, max: 5_000 }), { minLength: 1, maxLength: 8 });

function buildHistory(baseDate, recordedOn, amounts) {
  const payments = amounts.map((amountInr, index) => ({
    paymentId: String(index),
    amountInr,
    withdrawnInr: 0,
    feeInr: FEE_INR,
    recordedOn,
  }));
  return { baseDate, payments };
}

test.each([
  ['2037-01-31', '2037-01-20', [1000], '2037-01-31'],
  ['2037-01-31', '2037-01-20', [1000, 500], '2037-02-28'],
  ['2037-01-31', '2037-01-20', [1500, 1500], '2037-03-31'],
  ['2036-01-31', '2036-01-20', [1500], '2036-02-29'],
  ['2037-01-30', '2037-01-20', [1500, 1500], '2037-03-30'],
  ['2037-04-30', '2037-04-20', [1500], '2037-05-31'],
  ['2037-01-31', '2037-06-10', [1500], '2037-06-30'],
  ['2037-01-15', '2037-06-20', [1500], '2037-07-15'],
  ['2037-01-31', '2037-01-20', [1_00_00_000], '2099-12-31'],
])('valid until %s, paying on %s the amounts %j gives %s', (baseDate, recordedOn, amounts, expected) => {
  expect(computeValidity(buildHistory(baseDate, recordedOn, amounts)).validUntil).toBe(expected);
});

test('paying in parts on one day extends as much as paying at once', () => {
  fc.assert(
    fc.property(dateArbitrary, dateArbitrary, amountsArbitrary, (baseDate, today, amounts) => {
      expect(computeValidity(buildHistory(baseDate, today, amounts))).toEqual(
        computeValidity(buildHistory(baseDate, today, [sum(amounts)])),
      );
    }),
  );
});

test('one full fee always covers the day of payment', () => {
  fc.assert(
    fc.property(dateArbitrary, dateArbitrary, (baseDate, today) => {
      expect(computeValidity(buildHistory(baseDate, today, [FEE_INR])).validUntil >= today).toBe(true);
    }),
  );
});

test('a date that staff set replaces the extensions and keeps the part payments', () => {
  fc.assert(
    fc.property(dateArbitrary, dateArbitrary, amountsArbitrary, (baseDate, newDate, amounts) => {
      const history = rebaseValidity(buildHistory(baseDate, baseDate, amounts), newDate);
      expect(computeValidity(history)).toEqual({ validUntil: newDate, remainderInr: sum(amounts) % FEE_INR });
    }),
  );
});
