import type { ApiInputs } from '@tuition/core/contract';
import { escapeRegExp } from 'es-toolkit';
import type { Filter } from 'mongodb';
import { getCollection } from '../../access';
import { addId, buildPageRead, findPage, mapPage, toPage } from '../../db';
import type { CallerScope, StudentScope, WorkspaceScope } from '../../scope';
import {
  CONTENT_SUMMARY_FIELDS,
  contentCollection,
  SUBMISSION_SUMMARY_FIELDS,
  submissionCollection,
  type ContentDocument,
  type ContentSummaryDocument,
  type SubmissionSummaryDocument,
} from './store';
import { buildProjectStage, toSubmissionView } from './views';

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
  { filter, sort, limit }: { filter: Filter<ContentDocument>; sort: Record<string, 1 | -1>; limit: number },
) {
  const [result] = await getCollection(scope, contentCollection).aggregate<{
    items: ContentSummaryDocument[];
    submissions: SubmissionSummaryDocument[];
  }>([
    { $match: filter },
    { $sort: sort },
    { $limit: limit },
    buildProjectStage(CONTENT_SUMMARY_FIELDS),
    // Grouping first makes the lookup one index scan instead of one subquery per item.
    { $group: { _id: null, items: { $push: '$$ROOT' } } },
    {
      $lookup: {
        from: submissionCollection.name,
        localField: 'items._id',
        foreignField: 'contentId',
        pipeline: [
          { $match: { workspaceId: scope.workspace._id, studentId } },
          buildProjectStage(SUBMISSION_SUMMARY_FIELDS),
        ],
        as: 'submissions',
      },
    },
  ]);
  if (!result) return [];
  const submissionsByContentId = new Map(
    result.submissions.map((submission) => [submission.contentId, toSubmissionView(submission)]),
  );
  return result.items.map((content) => ({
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
