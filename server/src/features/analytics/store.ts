import { defineTenantCollection, type TenantDocument } from '../../db';

export interface ProgressFigures {
  presentCount: number;
  absentCount: number;
  missedCount: number;
  marks: number;
  maxMarks: number;
}

/** One student's last 30 days in one active batch, or in all of them when `batchId` is null. */
export interface StudentProgressDocument extends TenantDocument {
  studentId: string;
  batchId: string | null;
  /** The batches that `figures` cover. */
  batchIds: string[];
  figures: ProgressFigures;
  /** Orders the students who are falling behind, worst first. Null for a student with no concern. */
  rank: number | null;
  /** As `rank`, for staff who may see only attendance. */
  attendanceRank: number | null;
}

/** A rollup. `refreshProgress` can rebuild it from attendance, content, submissions and enrolments. */
export const studentProgressCollection = defineTenantCollection<StudentProgressDocument>('studentProgress', {
  indexes: [
    { key: { batchId: 1, rank: 1, _id: 1 } },
    { key: { batchId: 1, attendanceRank: 1, _id: 1 } },
    { key: { studentId: 1 } },
  ],
});
