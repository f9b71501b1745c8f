import { createAssignment, recordPaperTest, submitPages } from '../../support/classwork';
import { createWorksheetPdf, uploadFile } from '../../support/sampleFiles';
import type { DemoBatch, DemoStep } from '../demoInstitute';
import { getDemoInstant } from '../getDemoInstant';

const PAPER_TESTS = [
  { daysAgo: 60, title: 'Real numbers', marks: [15, 22, 11, 19.5, 21, 17, 8, 18] },
  { daysAgo: 30, title: 'Polynomials', marks: [17.5, 23, 9, 21, 20, 18.5, 10, 16] },
  { daysAgo: 7, title: 'Linear equations', marks: [21, 24.5, 12, 20, 22, 20, 7] },
];

const FORMULA_NOTES = String.raw`<h2>The quadratic formula</h2>
<p>The roots of $ax^2 + bx + c = 0$, where $a \ne 0$, are</p>
<p>$$x = \frac{-b \pm \sqrt{b^2 - 4ac}}{2a}$$</p>
<p>The <b>discriminant</b> $D = b^2 - 4ac$ tells you how many there are:</p>
<ul><li>$D &gt; 0$: two real roots</li><li>$D = 0$: one root, $-\frac{b}{2a}$</li><li>$D &lt; 0$: no real root</li></ul>`;

async function submitAndEvaluate(batch: DemoBatch, params: DemoBatch['params'] & { contentId: string }) {
  const { api } = batch.owner;
  for (const [index, student] of batch.students.slice(0, 2).entries()) {
    const submissionParams = await submitPages(student, params);
    const { files } = await api.submissions.get(submissionParams);
    await api.submissions.evaluate({
      ...submissionParams,
      version: 1,
      marks: 8 + index,
      feedback: 'Both answers are right. Show the middle step in Q2.',
      annotations: files.flatMap(({ id: fileId }) => [
        { fileId, kind: 'tick', points: [[600, 245]] },
        { fileId, kind: 'tick', points: [[420, 395]] },
        {
          fileId,
          kind: 'pen',
          points: [
            [140, 420],
            [220, 424],
            [310, 419],
          ],
        },
      ]),
    });
  }
}

export const demoSteps: DemoStep[] = [
  ...PAPER_TESTS.map(({ daysAgo, title, marks }): DemoStep => ({
    daysAgo,
    async run({ maths }) {
      const entries = maths.students
        .slice(0, marks.length)
        .map(({ studentId }, index) => ({ studentId, marks: marks[index] ?? 0 }));
      await recordPaperTest(maths, { title, topic: 'Class tests', maxMarks: 25 }, entries);
    },
  })),
  {
    daysAgo: 5,
    async run({ maths, science }, now) {
      const topic = 'Quadratic equations';
      await createAssignment(maths, { type: 'material', title: 'Formula sheet', topic, body: FORMULA_NOTES });
      await createAssignment(science, {
        type: 'material',
        title: 'Balancing equations',
        body: String.raw`<p>Count the atoms on each side:</p><p>$$\ce{2H2 + O2 -> 2H2O}$$</p>`,
      });
      const dueAt = getDemoInstant(now, 2, '20:00').toISOString();
      await submitAndEvaluate(
        maths,
        await createAssignment(maths, {
          type: 'dpp',
          title: 'Factorising drill',
          topic,
          maxMarks: 10,
          dueAt,
        }),
      );
    },
  },
  {
    daysAgo: 1,
    async run({ owner, workspaceId, maths, physics }, now) {
      const params = await createAssignment(maths, {
        title: 'Quadratic equations, exercise 4.2',
        topic: 'Quadratic equations',
        body: '<p>Solve by factorisation. <b>Show every step.</b></p><ol><li>$x^2 - 5x + 6 = 0$</li><li>$2x^2 - 8 = 0$</li></ol>',
        attachmentIds: [await uploadFile(owner, workspaceId, await createWorksheetPdf())],
        dueAt: getDemoInstant(now, 3, '20:00').toISOString(),
      });
      for (const student of maths.students.slice(1, 5)) await submitPages(student, params);
      for (const day of [1, 2, 3]) {
        await createAssignment(physics, {
          type: 'dpp',
          title: `Kinematics DPP ${day}`,
          topic: 'Kinematics',
          body: `<p>A particle moves as $s = ${day + 1}t^2 + 3t$. Find its speed at $t = 2$.</p>`,
          state: 'scheduled',
          publishAt: getDemoInstant(now, day + 1, '06:00').toISOString(),
          dueAt: getDemoInstant(now, day + 1, '21:00').toISOString(),
        });
      }
    },
  },
];
