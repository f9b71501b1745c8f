import type { BatchFields } from '@tuition/core/batches';
import {
  addActiveStudent,
  addBatch,
  addPendingStudent,
  createInstitute,
  type Classroom,
  type EnrolledStudent,
  type Institute,
} from '../support/classroom';
import { signInUser, type RunningServer, type SignedInUser } from '../support/users';

export const DEMO_TUTOR_EMAIL = 'asha@sunrise.example';
export const DEMO_MANAGER_EMAIL = 'manoj@sunrise.example';
export const DEMO_TEACHER_EMAIL = 'tara@sunrise.example';
export const DEMO_STUDENT_EMAIL = 'aarav@student.example';

export interface DemoBatch extends Classroom {
  students: EnrolledStudent[];
}

export interface DemoInstitute extends Institute {
  /** The demo student is the first student of `maths` and of `science`. */
  maths: DemoBatch;
  science: DemoBatch;
  physics: DemoBatch;
}

/** One step of the demo's history. The steps of all features run oldest first, with the clock set back. */
export interface DemoStep {
  daysAgo: number;
  run: (demo: DemoInstitute, now: Date) => Promise<void>;
}

function buildSchedule(days: number[], start: string, end: string) {
  return days.map((day) => ({ day, start, end }));
}

async function addDemoBatch(
  institute: Institute,
  fields: Partial<BatchFields>,
  people: (string | SignedInUser)[],
): Promise<DemoBatch> {
  const classroom = await addBatch(institute, fields);
  return {
    ...classroom,
    students: await Promise.all(people.map((person) => addActiveStudent(classroom, person))),
  };
}

export async function createDemoInstitute(server: RunningServer): Promise<DemoInstitute> {
  const institute = await createInstitute(server, { plan: 'growth', ownerEmail: DEMO_TUTOR_EMAIL });
  const aarav = await signInUser(server, 'Aarav Mehta', DEMO_STUDENT_EMAIL);
  const maths = await addDemoBatch(institute, { name: 'Evening A', capacity: 25 }, [
    aarav,
    'Ananya Joshi',
    'Kabir Rao',
    'Meera Iyer',
    'श्रद्धा त्रिपाठी',
    'Zoya Khan',
    'Ishan Bose',
    'Harpreet Kaur',
  ]);
  const science = await addDemoBatch(
    institute,
    {
      subject: 'Science',
      feeMonthlyInr: 1200,
      capacity: 20,
      schedule: buildSchedule([2, 4, 6], '17:00', '18:00'),
    },
    [aarav, 'Rohan Deshpande', 'Sneha Patil', 'Vihaan Gupta', 'Fatima Shaikh'],
  );
  const physics = await addDemoBatch(
    institute,
    {
      subject: 'Physics',
      grade: 'JEE',
      feeMonthlyInr: 4500,
      schedule: [...buildSchedule([1, 3, 5], '07:00', '08:30'), ...buildSchedule([0], '10:00', '13:00')],
    },
    ['Renée D’Souza', 'Aditya Kulkarni', 'கார்த்திக் ராஜா', 'Nikhil Reddy', 'Tanvi Shah', 'Yash Agarwal'],
  );
  await Promise.all(['Pranav Sawant', 'Riya Chawla'].map((name) => addPendingStudent(maths, name)));
  return { ...institute, maths, science, physics };
}
