import { haveOverlappingTimes } from '../batches';
import type { ClassTime } from './classPlans';

export function areSimultaneous(first: ClassTime, second: ClassTime): boolean {
  return first.date === second.date && haveOverlappingTimes(first, second);
}

/** True when one person teaches both batches. The owner teaches every batch that has no teacher assigned. */
export function haveSameTeacher(
  teachers: { batchIds: string[] }[],
  firstBatchId: string,
  secondBatchId: string,
): boolean {
  const teachersOfFirst = teachers.filter(({ batchIds }) => batchIds.includes(firstBatchId));
  const teachesSecond = ({ batchIds }: { batchIds: string[] }) => batchIds.includes(secondBatchId);
  return teachersOfFirst.length > 0 ? teachersOfFirst.some(teachesSecond) : !teachers.some(teachesSecond);
}
