import { createNotebookPhoto, uploadFile } from '../../support/sampleFiles';
import type { DemoBatch, DemoStep } from '../demoInstitute';

async function askDoubt(
  batch: DemoBatch,
  studentIndex: number,
  { photoLines, ...fields }: { text: string; isPrivate?: boolean; photoLines?: string[] },
) {
  const student = batch.students[studentIndex];
  if (!student) throw new Error(`The demo batch has no student at index ${studentIndex}`);
  const fileIds = photoLines
    ? [await uploadFile(student, batch.workspaceId, await createNotebookPhoto(photoLines))]
    : [];
  const { id: doubtId } = await student.api.doubts.ask({ ...student.params, ...fields, fileIds });
  return {
    student,
    studentParams: { ...student.params, doubtId },
    staffParams: { ...batch.params, doubtId },
  };
}

export const demoSteps: DemoStep[] = [
  {
    daysAgo: 5,
    async run({ owner, workspaceId, maths, physics }) {
      const { id: announcementId } = await owner.api.announcements.send({
        workspaceId,
        title: 'Parent meeting on the last Saturday',
        body: 'Parents are welcome between 10 AM and 1 PM to go through test marks and attendance. Please bring your notebooks.',
      });
      await Promise.all(
        [...maths.students.slice(0, 6), ...physics.students].map(({ api }) =>
          api.announcements.markRead({ workspaceId, announcementId }),
        ),
      );

      const { student, studentParams, staffParams } = await askDoubt(maths, 3, {
        text: 'How do I know when to factorise and when to use the formula?',
      });
      await owner.api.doubts.reply({
        ...staffParams,
        text: 'Find b² − 4ac first. If it is a perfect square, the equation factorises neatly.',
      });
      await student.api.doubts.reply({ ...studentParams, text: 'Got it, thank you ma’am.' });
      await student.api.doubts.setResolved({ ...studentParams, isResolved: true });
      await Promise.all([owner, ...maths.students].map(({ api }) => api.notifications.markAllRead()));
    },
  },
  {
    daysAgo: 1,
    async run({ owner, maths, science, physics }) {
      await owner.api.announcements.send({
        ...maths.params,
        title: 'Bring your geometry box',
        body: 'We start constructions in the next class. You will need a compass, a ruler and a sharp pencil.',
      });
      const { staffParams } = await askDoubt(maths, 0, {
        text: 'My discriminant comes out negative, but the book has two real roots. Where is my mistake?',
        photoLines: ['Q4.  2x² + x − 6 = 0', 'D = b² − 4ac', 'D = 1 − 48', 'D = −47 ?'],
      });
      await owner.api.doubts.reply({
        ...staffParams,
        text: 'Look at the sign of c. It is −6, so D = 1 + 48 = 49.',
      });
      await askDoubt(physics, 1, {
        text: 'Why does friction point up the incline when the ball is rolling up?',
      });
      await askDoubt(maths, 4, { text: 'मैम, प्रश्न 7 में ऋणात्मक मूल क्यों छोड़ दिया?' });
      await askDoubt(science, 2, {
        text: 'I missed the class on balancing equations. Can I come early for help?',
        isPrivate: true,
      });
    },
  },
];
