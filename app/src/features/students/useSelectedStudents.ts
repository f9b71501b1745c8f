import type { Account } from '@tuition/core/account';
import { useAccount } from '../../session';

/** The Students whose records the student screens show. One person has one in each workspace. */
export function useSelectedStudents(): Account['students'] {
  return useAccount().students;
}
