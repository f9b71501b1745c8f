export const NOTIFICATION_KINDS = [
  'enrolment',
  'content',
  'marks',
  'doubts',
  'announcements',
  'classReminders',
  'workReminders',
  'timetable',
  'live',
  'fees',
  'workspace',
] as const;

export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];
