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

export function listTags(scope: StaffScope) {
  return getCollection(scope, questionCollection).aggregate<{ subject: string; chapter: string }>([
    { $sort: { subject: 1, chapter: 1 } },
    { $group: { _id: { subject: '$subject', chapter: '$chapter' } } },
    { $sort: { _id: 1 } },
    { $replaceWith: '$_id' },
  ]);
}
