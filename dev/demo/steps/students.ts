import { uniqBy } from 'es-toolkit';
import { addRollStudent } from '../../support/roll';
import type { DemoStep } from '../demoInstitute';

const GUARDIAN_FIRST_NAMES = ['Rakesh', 'Sunita', 'Suresh', 'Lakshmi', 'Sunil', 'Imran', 'Anita'];

export const demoSteps: DemoStep[] = [
  {
    daysAgo: 99,
    async run({ owner, workspaceId, maths, science, physics }) {
      const students = uniqBy(
        [maths, science, physics].flatMap((batch) => batch.students),
        (student) => student.studentId,
      );
      for (const [index, { studentId, name }] of students.entries()) {
        const latinSurname = / ([\w’]+)$/.exec(name)?.[1];
        await owner.api.students.update({
          workspaceId,
          studentId,
          name,
          rollNumber: String(101 + index),
          phone: index % 2 === 0 ? String(9_000_000_101 + index) : null,
          guardianName:
            latinSurname && `${GUARDIAN_FIRST_NAMES[index % GUARDIAN_FIRST_NAMES.length]} ${latinSurname}`,
          guardianPhone: String(9_000_000_201 + index),
        });
      }
    },
  },
  {
    daysAgo: 2,
    async run({ maths, science }) {
      await addRollStudent(science, { name: 'Omkar Jadhav', rollNumber: '119' });
      // Riya has also asked to join by code, so her approval offers this entry.
      await addRollStudent(maths, {
        name: 'Riya Chawla',
        rollNumber: '120',
        guardianName: 'Deepak Chawla',
        guardianPhone: '9000000220',
      });
    },
  },
];
