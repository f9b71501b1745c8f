import { MARKING_PRESETS } from '@tuition/core/exams';
import { sitExam } from '../../support/exams';
import type { DemoBatch, DemoStep } from '../demoInstitute';
import { getDemoInstant } from '../getDemoInstant';

const TEXTS_BY_CHAPTER = {
  Electricity: String.raw`1. A 12 V battery drives 2 A through a wire. Its resistance is
(a) $24\,\Omega$ (b) $6\,\Omega$ (c) $10\,\Omega$ (d) $14\,\Omega$
Ans: b
Solution: $R = \frac{V}{I} = \frac{12}{2} = 6\,\Omega$

2. Which of these give the power in a resistor?
(a) $VI$ (b) $IR^2$ (c) $\frac{V^2}{R}$ (d) $\frac{V}{I}$
Ans: a, c

3. Resistors of 5 ohm and 10 ohm are in parallel. Find their combined resistance, in ohm.
Ans: 3.3 to 3.4`,
  Light: String.raw`1. Which mirror is used as a rear-view mirror?
(a) Plane (b) Concave (c) Convex (d) Cylindrical
Ans: c
Solution: It gives an upright image and a wide field of view.

2. A concave lens has a focal length of 50 cm. Find its power, in dioptre.
Ans: -2
Solution: $P = \frac{1}{f} = \frac{1}{-0.5}$`,
};
const ANSWER_SHEETS = [
  ['B', 'AC', '3.33', 'B', '-2'],
  ['B', 'AC', '3.3', 'C', '-2'],
  ['B', 'A', '15', 'C', '2'],
  ['A', 'AC', '', 'C', ''],
  ['B', '', '3.33', 'C', '2'],
];

async function importSections({ owner, workspaceId }: DemoBatch) {
  const sections = [];
  for (const [chapter, text] of Object.entries(TEXTS_BY_CHAPTER)) {
    const { ids } = await owner.api.questions.import({ workspaceId, subject: 'Science', chapter, text });
    sections.push({ name: chapter, ...MARKING_PRESETS.jeeMain, questionIds: ids });
  }
  return sections;
}

export const demoSteps: DemoStep[] = [
  {
    daysAgo: 1,
    async run({ owner, science }, now) {
      const fields = {
        ...science.params,
        source: 'bank' as const,
        sections: await importSections(science),
        closesAt: getDemoInstant(now, 7, '21:00').toISOString(),
        durationMinutes: 15,
      };
      const { id } = await owner.api.exams.create({ ...fields, type: 'test', title: 'Weekly quiz 6' });
      const params = { ...science.params, contentId: id };
      await Promise.all(
        science.students.map((student, index) => sitExam(student, params, ANSWER_SHEETS[index] ?? [])),
      );
      await owner.api.exams.release(params);
      await owner.api.exams.create({ ...fields, type: 'dpp', title: 'Quiz 6 revision' });
      await owner.api.exams.create({ ...fields, type: 'test', title: 'Quiz 6 retest', shuffles: true });
    },
  },
];
