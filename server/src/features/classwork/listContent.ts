import type { ApiInputs } from '@tuition/core/contract';
import { escapeRegExp } from 'es-toolkit';
import type { Filter } from 'mongodb';
import { getCollection } from '../../access';
import { addId, buildPageRead, findJoined, findPage, mapPage, toPage } from '../../db';
import type { CallerScope, StudentScope, WorkspaceScope } from '../../scope';
import {
  CONTENT_SUMMARY_FIELDS,
  contentCollection,
  SUBMISSION_SUMMARY_FIELDS,
  submissionCollection,
  type ContentDocument,
} from './store';
import { toSubmissionView } from './views';

type ListRequest = ApiInputs['content']['list'];

function buildListQuery({ batchId, state, type, topic, search }: ListRequest) {
  // MongoDB refuses a pattern that contains a null character.
  const pattern = search && { $regex: escapeRegExp(search.replaceAll('\0', '')), $options: 'i' };
  const filter: Filter<ContentDocument> = {
    batchId,
    ...(state && { state }),
    ...(type && { type }),
    ...(topic && { topic }),
    ...(pattern && { $or: [{ title: pattern }, { topic: pattern }] }),
  };
  return { filter, sortField: 'publishedAt', direction: -1, fields: CONTENT_SUMMARY_FIELDS } as const;
}

export async function listContent(scope: WorkspaceScope, request: ListRequest) {
  return mapPage(
    await findPage(getCollection(scope, contentCollection), buildListQuery(request), request),
    addId,
  );
}

/** Reads content with one student's submissions, in one round trip. */
export async function findContentWithSubmissions(
  scope: WorkspaceScope,
  studentId: string,
  read: { filter: Filter<ContentDocument>; sort: Record<string, 1 | -1>; limit: number },
) {
  const { rows, joined } = await findJoined(getCollection(scope, contentCollection), {
    ...read,
    fields: CONTENT_SUMMARY_FIELDS,
    joins: {
      submissions: {
        from: submissionCollection,
        localField: '_id',
        foreignField: 'contentId',
        filter: { workspaceId: scope.workspace._id, studentId },
        fields: SUBMISSION_SUMMARY_FIELDS,
      },
    },
  });
  const submissionsByContentId = new Map(
    Array.from(joined.submissions.values(), (submission) => [
      submission.contentId,
      toSubmissionView(submission),
    ]),
  );
  return rows.map((content) => ({
    ...addId(content),
    submission: submissionsByContentId.get(content._id) ?? null,
  }));
}

export async function listContentForStudent(scope: StudentScope, request: ListRequest) {
  const query = buildListQuery({ ...request, state: 'published' });
  const read = buildPageRead<ContentDocument>(query, request);
  return toPage(
    await findContentWithSubmissions(scope, scope.enrolment.studentId, read),
    query.sortField,
    request.limit,
  );
}

export async function listTopics(scope: CallerScope, batchId: string): Promise<string[]> {
  const groups = await getCollection(scope, contentCollection).aggregate<{ _id: string }>([
    { $match: { batchId, topic: { $gt: '' }, ...(!scope.member && { state: 'published' }) } },
    { $group: { _id: '$topic' } },
    { $sort: { _id: 1 } },
  ]);
  return groups.map((group) => group._id);
}
