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

export interface BatchTotals {
  presentCount: number;
  absentCount: number;
  submittedCount: number;
  expectedCount: number;
}

/** One batch's last 30 days. `_id` is the batch's id. */
interface BatchProgressDocument extends TenantDocument {
  totals: BatchTotals;
  /** When time outdates the batch's rollup. Null for an archived batch. */
  expiresAt: Date | null;
  /** Incremented by every refresh, so that two refreshes of one batch always conflict. */
  version: number;
}

export const batchProgressCollection = defineTenantCollection<BatchProgressDocument>('batchProgress', {
  indexes: [{ key: {} }],
  crossWorkspaceIndexes: [{ key: { expiresAt: 1 } }],
});

/** Marks a batch's rollup as outdated. Each write inserts its own, so writes conflict with nothing. */
interface ProgressChangeDocument extends TenantDocument {
  batchId: string;
}

export const progressChangeCollection = defineTenantCollection<ProgressChangeDocument>('progressChanges', {
  indexes: [{ key: { batchId: 1 } }],
});
