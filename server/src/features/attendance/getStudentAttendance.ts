import { countAttendance } from '@tuition/core/attendance';
import type { DateRange } from '@tuition/core/timetable';
import { getCollection, type EnrolmentDocument } from '../../access';
import type { WorkspaceScope } from '../../scope';
import { addBatchTitles } from '../batches';
import { attendanceCollection, type AttendanceDocument } from './store';

type StudentMark = Pick<AttendanceDocument, 'batchId' | 'classKey' | 'date' | 'start' | 'startsAt'> & {
  isPresent: boolean;
};

/** Lists the marks of one Student in each of `enrolments` that has any, within `range` when it is given. */
export async function getStudentAttendance(
  scope: WorkspaceScope,
  studentId: string,
  enrolments: Pick<EnrolmentDocument, 'batchId'>[],
  range?: DateRange,
) {
  const [marks, batches] = await Promise.all([
    getCollection(scope, attendanceCollection).aggregate<StudentMark>([
      {
        $match: {
          batchId: { $in: enrolments.map(({ batchId }) => batchId) },
          ...(range && { date: { $gte: range.firstDate, $lte: range.lastDate } }),
          $or: [{ presentIds: studentId }, { absentIds: studentId }],
        },
      },
      { $sort: { batchId: 1, date: 1, start: 1 } },
      { $set: { isPresent: { $in: [studentId, '$presentIds'] } } },
      { $unset: ['_id', 'workspaceId', 'presentIds', 'absentIds'] },
    ]),
    addBatchTitles(scope, enrolments),
  ]);
  return batches
    .map(({ batchId, batchTitle }) => {
      const classes = marks.filter((mark) => mark.batchId === batchId);
      return { batchId, batchTitle, classes, ...countAttendance(classes.map((mark) => mark.isPresent)) };
    })
    .filter(({ classes }) => classes.length > 0);
}
