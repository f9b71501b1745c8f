import { range, round, sortBy, sumBy } from 'es-toolkit';
import { getMaxMarks, getTotalMarks, type QuestionScore } from './marking';
import type { ExamQuestion, Outcome } from './schemas';

const WEAK_CHAPTER_FRACTION = 0.5;
const BAND_PERCENT = 20;

type MarkedQuestion = ExamQuestion & QuestionScore;

/** How many students have each total. */
export type MarksFrequencies = { marks: number; count: number }[];

function countStudents(frequencies: MarksFrequencies, predicate: (marks: number) => boolean): number {
  return sumBy(frequencies, ({ marks, count }) => (predicate(marks) ? count : 0));
}

/** Ties share a rank. The percentile is the share of students with the same marks or fewer. */
export function getStanding(ownMarks: number, frequencies: MarksFrequencies) {
  const studentCount = sumBy(frequencies, ({ count }) => count);
  const higherCount = countStudents(frequencies, (marks) => marks > ownMarks);
  return {
    studentCount,
    rank: higherCount + 1,
    percentile: round((100 * (studentCount - higherCount)) / studentCount, 2),
  };
}

/** Counts students in bands of the maximum. A band includes its lower bound. Negative totals have the first band. */
export function getDistribution(frequencies: MarksFrequencies, maxMarks: number) {
  function getBandStart(marks: number): number {
    if (marks < 0) return -BAND_PERCENT;
    const percent = round((100 * marks) / maxMarks, 6);
    return Math.min(percent - (percent % BAND_PERCENT), 100 - BAND_PERCENT);
  }
  return range(-BAND_PERCENT, 100, BAND_PERCENT).map((fromPercent) => ({
    fromPercent,
    toPercent: fromPercent + BAND_PERCENT,
    count: countStudents(frequencies, (marks) => getBandStart(marks) === fromPercent),
  }));
}

function summarizeGroup(name: string, questions: MarkedQuestion[]) {
  const countOutcome = (expected: Outcome) => questions.filter(({ outcome }) => outcome === expected).length;
  return {
    name,
    marks: getTotalMarks(questions),
    maxMarks: getMaxMarks(questions),
    correctCount: countOutcome('correct'),
    wrongCount: countOutcome('wrong'),
    blankCount: countOutcome('blank'),
  };
}

export function summarizeSections(sectionNames: string[], questions: MarkedQuestion[]) {
  return sectionNames.map((name, index) =>
    summarizeGroup(
      name,
      questions.filter(({ sectionIndex }) => sectionIndex === index),
    ),
  );
}

/** Lists the chapters with under half of their marks, weakest first. */
export function listWeakChapters(questions: MarkedQuestion[]) {
  const tagged = questions.filter(({ chapter, status }) => chapter !== '' && status === 'counted');
  const weakChapters = [...new Set(tagged.map(({ chapter }) => chapter))]
    .map((name) =>
      summarizeGroup(
        name,
        tagged.filter(({ chapter }) => chapter === name),
      ),
    )
    .filter(({ marks, maxMarks }) => marks < maxMarks * WEAK_CHAPTER_FRACTION);
  return sortBy(weakChapters, [({ marks, maxMarks }) => marks / maxMarks]);
}
