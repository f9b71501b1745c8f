export const DOUBT_STATUSES = ['unanswered', 'answered', 'resolved'] as const;
export type DoubtStatus = (typeof DOUBT_STATUSES)[number];

export type AuthorRole = 'staff' | 'asker' | 'classmate';

/** A resolved doubt stays resolved, so that a "thank you" does not return it to the tutor's inbox. */
export function getStatusAfterReply(status: DoubtStatus, authorRole: AuthorRole): DoubtStatus {
  if (status === 'resolved' || authorRole === 'classmate') return status;
  return authorRole === 'staff' ? 'answered' : 'unanswered';
}

/** Greater than any timestamp in milliseconds. Every unanswered doubt ranks below it. */
export const INBOX_RANK_SPAN = 1e13;

/** The inbox's ascending sort key: unanswered doubts, longest wait first; then answered, then resolved, newest first. */
export function getInboxRank(status: DoubtStatus, statusChangedAt: Date): number {
  const timestamp = statusChangedAt.getTime();
  if (status === 'unanswered') return timestamp;
  return (DOUBT_STATUSES.indexOf(status) + 1) * INBOX_RANK_SPAN - timestamp;
}
