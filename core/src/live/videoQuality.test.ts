import fc from 'fast-check';
import { expect, test } from 'vitest';
import { adaptVideoQuality, INITIAL_QUALITY_STATE, VIDEO_QUALITIES } from './videoQuality';

const CLEAN = { receivedCount: 100, lostCount: 0 };
const MARGINAL = { receivedCount: 95, lostCount: 5 };
const WEAK = { receivedCount: 80, lostCount: 20 };
const SILENT = { receivedCount: 0, lostCount: 0 };

const sampleArbitrary = fc.record({ receivedCount: fc.nat(300), lostCount: fc.nat(30) });

function repeatSample(sample, count) {
  return Array.from({ length: count }, () => sample);
}

function getQualityAfter(samples) {
  return samples.reduce(adaptVideoQuality, INITIAL_QUALITY_STATE).quality;
}

test.each([
  ['a clean link', repeatSample(CLEAN, 10), 'high'],
  ['marginal loss', repeatSample(MARGINAL, 10), 'high'],
  ['one lost packet among few', [{ receivedCount: 4, lostCount: 1 }], 'high'],
  ['one weak sample', [WEAK], 'medium'],
  ['two weak samples', repeatSample(WEAK, 2), 'low'],
  ['a weak link', repeatSample(WEAK, 5), 'off'],
  ['three clean samples after a weak one', [WEAK, ...repeatSample(CLEAN, 3)], 'medium'],
  ['four clean samples after a weak one', [WEAK, ...repeatSample(CLEAN, 4)], 'high'],
  ['an interrupted clean run', [WEAK, CLEAN, CLEAN, MARGINAL, CLEAN, CLEAN], 'medium'],
  ['no packets after a weak sample', [WEAK, ...repeatSample(SILENT, 10)], 'medium'],
])('%s', (_name, samples, expectedQuality) => {
  expect(getQualityAfter(samples)).toBe(expectedQuality);
});

test('a failed step up doubles the wait for the next one', () => {
  const failedProbe = [WEAK, ...repeatSample(CLEAN, 4), WEAK];
  expect(getQualityAfter([...failedProbe, ...repeatSample(CLEAN, 7)])).toBe('medium');
  expect(getQualityAfter([...failedProbe, ...repeatSample(CLEAN, 8)])).toBe('high');
});

test('a sample moves the quality by at most one step', () => {
  fc.assert(
    fc.property(fc.array(sampleArbitrary), sampleArbitrary, (history, sample) => {
      const previousIndex = VIDEO_QUALITIES.indexOf(getQualityAfter(history));
      const nextIndex = VIDEO_QUALITIES.indexOf(getQualityAfter([...history, sample]));
      expect(Math.abs(nextIndex - previousIndex)).toBeLessThanOrEqual(1);
    }),
  );
});

test('40 clean samples restore the highest quality after any history', () => {
  fc.assert(
    fc.property(fc.array(sampleArbitrary, { maxLength: 200 }), (history) => {
      expect(getQualityAfter([...history, ...repeatSample(CLEAN, 40)])).toBe('high');
    }),
  );
});
