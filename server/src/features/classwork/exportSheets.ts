import { formatBatchTitle } from '@tuition/core/batches';
import { getDateInZone } from '@tuition/core/common';
import type { MessageKey } from '@tuition/core/i18n';
import { memoize } from 'es-toolkit';
import { getCollection } from '../../access';
import { indexById } from '../../db';
import type { Cell, Sheet } from '../../documents/spreadsheet';
import type { WorkspaceScope } from '../../scope';
import { batchCollection } from '../batches';
import { studentCollection } from '../students';
import {
  CONTENT_SUMMARY_FIELDS,
  contentCollection,
  SUBMISSION_SUMMARY_FIELDS,
  submissionCollection,
} from './store';
import { toSubmissionView } from './views';

const CONTENT_COLUMNS: MessageKey[] = [
  'marks.batch',
  'content.type',
  'content.titleField',
  'content.topic',
  'marks.date',
  'content.dueDate',
  'content.maxMarks',
  'content.body',
  'content.attachments',
];
const SUBMISSION_COLUMNS: MessageKey[] = [
  'marks.batch',
  'content.titleField',
  'submissions.student',
  'submissions.status',
  'submissions.statuses.late',
  'submissions.sent',
  'submissions.marks',
  'content.maxMarks',
  'submissions.feedback',
  'submissions.answer',
];

function toDateCell(scope: WorkspaceScope, instant: Date | null): Cell {
  return instant && { date: getDateInZone(instant, scope.workspace.timeZone) };
}

async function getBatchTitles(scope: WorkspaceScope): Promise<Map<string, string>> {
  const batches = await getCollection(scope, batchCollection).find({});
  return new Map(batches.map((batch) => [batch._id, formatBatchTitle(batch)]));
}

async function* generateContentRows(scope: WorkspaceScope): AsyncGenerator<Cell[]> {
  const batchTitles = await getBatchTitles(scope);
  const fields = [...CONTENT_SUMMARY_FIELDS, 'body', 'attachments', 'videoUrls'] as const;
  for await (const content of getCollection(scope, contentCollection).iterate({}, { fields })) {
    yield [
      batchTitles.get(content.batchId) ?? null,
      scope.translate(`content.types.${content.type}`),
      content.title,
      content.topic,
      content.state === 'draft'
        ? scope.translate('content.states.draft')
        : toDateCell(scope, content.publishedAt),
      toDateCell(scope, content.dueAt),
      content.maxMarks,
      content.body,
      [...content.attachments.map((file) => file.name), ...content.videoUrls].join('\n'),
    ];
  }
}

async function* generateSubmissionRows(scope: WorkspaceScope): AsyncGenerator<Cell[]> {
  const batchTitles = await getBatchTitles(scope);
  const studentsById = indexById(
    await getCollection(scope, studentCollection).find({}, { fields: ['name'] }),
  );
  const fields = [...SUBMISSION_SUMMARY_FIELDS, 'batchId', 'contentTitle', 'feedback', 'text'] as const;
  const translateOnce = memoize((key: MessageKey) => scope.translate(key));
  for await (const stored of getCollection(scope, submissionCollection).iterate({}, { fields })) {
    const submission = toSubmissionView(stored);
    yield [
      batchTitles.get(submission.batchId) ?? null,
      submission.contentTitle,
      studentsById.get(submission.studentId)?.name ?? null,
      translateOnce(`submissions.statuses.${submission.status}`),
      submission.isLate ? translateOnce('submissions.statuses.late') : null,
      toDateCell(scope, submission.submittedAt),
      submission.marks,
      submission.maxMarks,
      submission.feedback,
      submission.text,
    ];
  }
}

export function listExportSheets(scope: WorkspaceScope): Sheet[] {
  const { translate } = scope;
  return [
    {
      name: translate('content.title'),
      columns: CONTENT_COLUMNS.map((key) => translate(key)),
      rows: generateContentRows(scope),
    },
    {
      name: translate('marks.title'),
      columns: SUBMISSION_COLUMNS.map((key) => translate(key)),
      rows: generateSubmissionRows(scope),
    },
  ];
}
