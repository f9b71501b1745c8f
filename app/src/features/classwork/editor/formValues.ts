import {
  getNextTitle,
  type Content,
  type ContentFields,
  type contentFieldsSchema,
} from '@tuition/core/classwork';
import { addDays } from 'date-fns/addDays';
import type * as z from 'zod';

export type ContentFormValues = z.input<typeof contentFieldsSchema>;

export const NEW_CONTENT_VALUES: ContentFormValues = {
  type: 'assignment',
  title: '',
  topic: '',
  body: '',
  videoUrls: [],
  answerMode: 'upload',
  dueAt: null,
  maxMarks: '10',
  state: 'published',
  publishAt: null,
  otherBatchIds: [],
};

export function toFormValues(content: Content): ContentFormValues {
  const { type, title, topic, body, videoUrls, answerMode, dueAt, maxMarks, state } = content;
  return {
    type,
    title,
    topic,
    body,
    videoUrls,
    answerMode: answerMode === 'paper' ? 'paper' : 'upload',
    dueAt,
    maxMarks,
    state,
    publishAt: state === 'scheduled' ? content.publishedAt : null,
    otherBatchIds: [],
  };
}

function addOneDay(instant: string | null): string | null {
  return instant && addDays(instant, 1).toISOString();
}

/** Starts the next item of a daily series: the same settings a day later, with the title's number increased. */
export function buildNextDayValues(fields: ContentFields): ContentFormValues {
  return {
    ...fields,
    title: getNextTitle(fields.title),
    body: '',
    videoUrls: [],
    publishAt: addOneDay(fields.publishAt),
    dueAt: addOneDay(fields.dueAt),
  };
}
