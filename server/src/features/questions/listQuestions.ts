import type { ApiInputs } from '@tuition/core/contract';
import { escapeRegExp } from 'es-toolkit';
import { getCollection } from '../../access';
import { addId, findPage, mapPage } from '../../db';
import type { StaffScope } from '../../scope';
import { questionCollection } from './store';

const SUMMARY_FIELDS = ['kind', 'key', 'subject', 'chapter', 'text', 'textBlocks'] as const;

export async function listQuestions(scope: StaffScope, request: ApiInputs['questions']['list']) {
  const { subject, chapter, search } = request;
  const filter = {
    ...(subject && { subject }),
    ...(chapter && { chapter }),
    // MongoDB refuses a pattern that contains a null character.
    ...(search && { text: { $regex: escapeRegExp(search.replaceAll('\0', '')), $options: 'i' } }),
  };
  const query = { filter, sortField: 'sortKey', direction: -1, fields: SUMMARY_FIELDS } as const;
  return mapPage(await findPage(getCollection(scope, questionCollection), query, request), addId);
}

/** MongoDB skips through an index only when it groups by one field, so chapters are grouped per subject. */
export function listTags(scope: StaffScope) {
  const chapterPipeline = [
    { $match: { workspaceId: scope.workspace._id } },
    { $sort: { chapter: 1 } },
    { $group: { _id: '$chapter' } },
  ];
  return getCollection(scope, questionCollection).aggregate<{ subject: string; chapter: string }>([
    { $sort: { subject: 1 } },
    { $group: { _id: '$subject' } },
    {
      $lookup: {
        as: 'chapters',
        from: questionCollection.name,
        localField: '_id',
        foreignField: 'subject',
        pipeline: chapterPipeline,
      },
    },
    { $unwind: '$chapters' },
    { $project: { _id: 0, subject: '$_id', chapter: '$chapters._id' } },
    { $sort: { subject: 1, chapter: 1 } },
  ]);
}
