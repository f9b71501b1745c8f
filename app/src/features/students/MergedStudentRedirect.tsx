import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import type { StudentBatchParams } from '@tuition/core/common';
import { differenceBy } from 'es-toolkit';
import { useContext, useEffect, useRef } from 'react';
import { useAccount } from '../../session';

/**
 * Approval can replace an applicant with their roll entry, which has another id. This takes the applicant from
 * the waiting screen to the same batch under that id.
 */
export function MergedStudentRedirect() {
  const navigation = useContext(NavigationContainerRefContext);
  const { students } = useAccount();
  const previousStudents = useRef(students);

  useEffect(() => {
    const [removedStudent] = differenceBy(previousStudents.current, students, (student) => student.studentId);
    const [addedStudent] = differenceBy(students, previousStudents.current, (student) => student.studentId);
    previousStudents.current = students;
    if (!removedStudent || !addedStudent || !navigation?.isReady()) return;
    const params: Partial<StudentBatchParams> = navigation.getCurrentRoute()?.params ?? {};
    if (params.studentId === removedStudent.studentId && params.batchId)
      navigation.dispatch(
        StackActions.replace('StudentBatch', { ...params, studentId: addedStudent.studentId }),
      );
  }, [students, navigation]);
  return null;
}
