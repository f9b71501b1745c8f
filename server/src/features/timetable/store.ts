import type { TimetableEntry } from '@tuition/core/timetable';
import { defineTenantCollection, type TenantDocument } from '../../db';

/** Every departure from the batches' current weekly schedules, so that one query reads all of a date range's. */
export interface TimetableEntryDocument extends TenantDocument {
  /** Null for a holiday of every batch. */
  batchId: string | null;
  /** The dates that `entry` can affect. */
  firstDate: string;
  lastDate: string;
  /** The start of a moved or extra class, for the reminder job. */
  startsAt?: Date;
  entry: TimetableEntry;
}

export const BATCH_ENTRIES_INDEX_KEY = { batchId: 1, lastDate: 1, firstDate: 1 } as const;

export const timetableEntryCollection = defineTenantCollection<TimetableEntryDocument>('timetableEntries', {
  indexes: [
    { key: { lastDate: 1, firstDate: 1, batchId: 1 } },
    { key: BATCH_ENTRIES_INDEX_KEY },
    { key: { lastDate: 1 }, partialFilterExpression: { 'entry.kind': 'holiday' } },
  ],
  crossWorkspaceIndexes: [{ key: { startsAt: 1 }, sparse: true }],
});

/** A reminder that was queued. `_id` is the batch id and the start, so a moved class is announced again. */
interface ClassReminderDocument extends TenantDocument {
  startsAt: Date;
}

export const classReminderCollection = defineTenantCollection<ClassReminderDocument>('classReminders', {
  indexes: [{ key: { _id: 1 } }],
  crossWorkspaceIndexes: [{ key: { startsAt: 1 }, expireAfterSeconds: 86_400 }],
});

export interface CalendarFeedDocument extends TenantDocument {
  userId: string;
  /** Null for a member's feed. */
  studentId: string | null;
}

export const calendarFeedCollection = defineTenantCollection<CalendarFeedDocument>('calendarFeeds', {
  indexes: [{ key: { userId: 1, studentId: 1 }, unique: true }],
});
