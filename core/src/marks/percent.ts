import { sumMarks } from '../common';

interface Score {
  marks: number;
  maxMarks: number;
}

/** Returns the percentage, rounded to one decimal. */
export function getPercent({ marks, maxMarks }: Score): number {
  return Math.round((Math.round(marks * 100) * 10) / maxMarks) / 10;
}

/** Returns total marks over total maximum, so a 100-mark test outweighs a 10-mark practice set. */
export function getAveragePercent(scores: readonly Score[]): number | null {
  if (scores.length === 0) return null;
  return getPercent({
    marks: sumMarks(scores.map((score) => score.marks)),
    maxMarks: sumMarks(scores.map((score) => score.maxMarks)),
  });
}
