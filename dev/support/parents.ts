import type { StudentBatchParams } from '@tuition/core/common';
import type { Institute } from './classroom';

/** Submits the consent form of the parents' page at `url`, and follows its redirect. */
export function submitConsent(url: string, decision: string, guardianName: string): Promise<Response> {
  return fetch(url, { method: 'POST', body: new URLSearchParams({ decision, guardianName }) });
}

/** Creates a paper test out of 20, and records `marks` in it for one student. */
export async function addPaperMarks(
  { owner }: Institute,
  { studentId, ...params }: StudentBatchParams,
  title: string,
  marks: number,
): Promise<void> {
  const fields = { type: 'test', answerMode: 'paper', title, maxMarks: 20 } as const;
  const { id: contentId } = await owner.api.content.create({ ...params, ...fields });
  await owner.api.marks.record({ ...params, contentId, entries: [{ studentId, marks }] });
}
