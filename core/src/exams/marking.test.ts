import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { getMaxMarks, getTotalMarks, markAnswer, MARKING_PRESETS, markQuestions } from './marking';

const { jeeMain, jeeAdvanced, jeeAdvancedMinusOne, noPenalty } = MARKING_PRESETS;

function buildQuestion(kind, key, marking = jeeMain, status = 'counted') {
  return { kind, key, marking, status };
}

describe('marking tables', () => {
  test.each([
    ['B', 4],
    ['A', -1],
    ['AB', -1],
    ['', 0],
  ])('JEE Main, key B: "%s" earns %d', (value, expected) => {
    expect(markAnswer(buildQuestion('single', ['B']), value).marks).toBe(expected);
  });

  test.each([
    ['ACD', 4],
    ['AC', 2],
    ['D', 1],
    ['AAA', 1],
    ['AB', -2],
    ['ABCD', -2],
    ['B', -2],
    ['', 0],
  ])('JEE Advanced, key ACD: "%s" earns %d', (value, expected) => {
    expect(markAnswer(buildQuestion('multiple', ['ACD'], jeeAdvanced), value).marks).toBe(expected);
  });

  test.each([
    ['the smaller JEE Advanced penalty', jeeAdvancedMinusOne, 'AB', -1],
    ['an incomplete set without partial credit', jeeMain, 'A', -1],
    ['a wrong answer without negative marks', noPenalty, 'B', 0],
  ])('%s', (_name, marking, value, expected) => {
    expect(markAnswer(buildQuestion('multiple', ['AC'], marking), value).marks).toBe(expected);
  });

  test.each([
    ['45.8 ± 0.2', '46', 'correct'],
    ['45.8 ± 0.2', '45.6', 'correct'],
    ['45.8 ± 0.2', '46.000001', 'wrong'],
    ['45.8 ± 0.2', '45.599999', 'wrong'],
    ['0.7 ± 0.1', '.8', 'correct'],
    ['-3 – -2', '-2', 'correct'],
    ['-3 – -2', '2', 'wrong'],
    ['12', '012.00', 'correct'],
    ['0', '-0', 'correct'],
    ['0', '', 'blank'],
    ['0', '-', 'blank'],
    ['1.2', '1.2.3', 'wrong'],
  ])('numerical key %s: "%s" is %s', (key, value, expected) => {
    expect(markAnswer(buildQuestion('numerical', [key]), value).outcome).toBe(expected);
  });

  test.each([
    ['B', 4],
    ['C', 4],
    ['D', -1],
  ])('accepting B or C: "%s" earns %d', (value, expected) => {
    expect(markAnswer(buildQuestion('single', ['B', 'C']), value).marks).toBe(expected);
  });

  test.each([
    ['dropped', 0],
    ['bonus', 4],
  ])('a wrong answer to a %s question earns %d, as does the maximum', (status, expected) => {
    const question = buildQuestion('single', ['B'], jeeMain, status);
    expect([markAnswer(question, 'A').marks, getMaxMarks([question])]).toEqual([expected, expected]);
  });

  test('fifty answers worth 0.16 add up to exactly 8', () => {
    const questions = Array(50).fill(buildQuestion('single', ['B'], { ...noPenalty, correctMarks: 0.16 }));
    expect(getTotalMarks(markQuestions(questions, Array(50).fill({ value: 'B' })))).toBe(8);
  });
});

describe('marking properties', () => {
  const createLettersArbitrary = (minLength) =>
    fc.subarray(['A', 'B', 'C', 'D'], { minLength }).map((letters) => letters.join(''));
  const keyArbitrary = createLettersArbitrary(1);
  const valueArbitrary = createLettersArbitrary(0);
  const markingArbitrary = fc.record({
    correctMarks: fc.integer({ min: 1, max: 8 }),
    penalty: fc.integer({ min: 0, max: 4 }),
    hasPartialCredit: fc.boolean(),
  });
  const getMarks = (key, marking, value) => markAnswer(buildQuestion('multiple', key, marking), value).marks;

  test('the key itself earns full marks', () => {
    fc.assert(
      fc.property(keyArbitrary, markingArbitrary, (key, marking) => {
        expect(getMarks([key], marking, key)).toBe(marking.correctMarks);
      }),
    );
  });

  test('marks lie between the penalty and full marks', () => {
    fc.assert(
      fc.property(keyArbitrary, markingArbitrary, valueArbitrary, (key, marking, value) => {
        expect(getMarks([key], marking, value)).toBeGreaterThanOrEqual(-marking.penalty);
        expect(getMarks([key], marking, value)).toBeLessThanOrEqual(marking.correctMarks);
      }),
    );
  });

  test('one wrong option costs the penalty, whatever else is selected', () => {
    fc.assert(
      fc.property(keyArbitrary, valueArbitrary, (key, value) => {
        expect(getMarks([key], jeeAdvanced, `${value}E`)).toBe(-2);
      }),
    );
  });

  test('accepting another answer never lowers marks', () => {
    fc.assert(
      fc.property(
        keyArbitrary,
        keyArbitrary,
        markingArbitrary,
        valueArbitrary,
        (key, otherKey, marking, value) => {
          expect(getMarks([otherKey, key], marking, value)).toBeGreaterThanOrEqual(
            getMarks([key], marking, value),
          );
        },
      ),
    );
  });

  test('a tolerance includes both boundaries and nothing beyond them', () => {
    const formatThousandths = (count) => (count / 1000).toFixed(3);
    fc.assert(
      fc.property(fc.integer({ min: -1e8, max: 1e8 }), fc.nat(5_000), (centre, tolerance) => {
        const question = buildQuestion('numerical', [
          `${formatThousandths(centre)} ± ${formatThousandths(tolerance)}`,
        ]);
        const outcomes = [-tolerance - 1, -tolerance, tolerance, tolerance + 1].map(
          (offset) => markAnswer(question, formatThousandths(centre + offset)).outcome,
        );
        expect(outcomes).toEqual(['wrong', 'correct', 'correct', 'wrong']);
      }),
    );
  });
});
