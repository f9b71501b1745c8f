import { countAttendance } from '@tuition/core/attendance';
import type { DateRange } from '@tuition/core/timetable';
import { enrolmentCollection, getCollection } from '../../access';
import type { WorkspaceScope } from '../../scope';
import { addBatchTitles } from '../batches';
import { attendanceCollection, type AttendanceDocument } from './store';

interface BatchAttendance {
  batchId: string;
  classes: (Pick<AttendanceDocument, 'classKey' | 'date' | 'start' | 'startsAt'> & { isPresent: boolean })[];
}

/** Lists one Student's marks in each batch that they were ever enrolled in, within `range` when it is given. */
export async function getStudentAttendance(scope: WorkspaceScope, studentId: string, range?: DateRange) {
  const pipeline = [
    {
      $match: {
        workspaceId: scope.workspace._id,
        ...(range && { date: { $gte: range.firstDate, $lte: range.lastDate } }),
        $or: [{ presentIds: studentId }, { absentIds: studentId }],
      },
    },
    { $sort: { date: 1, start: 1 } },
    {
      $project: {
        _id: 0,
        classKey: 1,
        date: 1,
        start: 1,
        startsAt: 1,
        isPresent: { $in: [studentId, '$presentIds'] },
      },
    },
  ];
  const batches = await getCollection(scope, enrolmentCollection).aggregate<BatchAttendance>([
    { $match: { studentId } },
    { $project: { _id: 0, batchId: 1 } },
    {
      $lookup: {
        as: 'classes',
        from: attendanceCollection.name,
        localField: 'batchId',
        foreignField: 'batchId',
        pipeline,
      },
    },
  ]);
  return (await addBatchTitles(scope, batches)).map((batch) => ({
    ...batch,
    ...countAttendance(batch.classes.map((mark) => mark.isPresent)),
  }));
}
