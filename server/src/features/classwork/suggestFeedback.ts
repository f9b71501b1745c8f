import { MAX_FEEDBACK_LENGTH } from '@tuition/core/classwork';
import type { ApiInputs } from '@tuition/core/contract';
import { PDF_MIME_TYPE, type FileReference } from '@tuition/core/files';
import { clamp, escapeRegExp, round, sumBy } from 'es-toolkit';
import { createError, createNotFoundError } from '../../errors';
import { getRateCounter } from '../../http';
import {
  FeedbackModelError,
  type FeedbackDraft,
  type FeedbackRequest,
  type ModelFile,
} from '../../ports/FeedbackModel';
import type { StaffScope, WorkspaceScope } from '../../scope';
import { normalizeImage, readFileBytes } from '../files';
import { requirePlanFeature } from '../workspaces';
import { getContent } from './getContent';
import { getNamedSubmission } from './getSubmission';

type SuggestRequest = ApiInputs['submissions']['suggest'];

const DAILY_LIMITS_BY_PLAN = { basic: 0, growth: 200, enterprise: 2_000 };
const MAX_FILE_COUNT = 20;
/** Base64 adds a third, and providers take about 32 MB a request. */
const MAX_TOTAL_BYTES = 20 * 1024 ** 2;
const MAX_PICTURE_EDGE = 1_568;

async function loadModelFiles(scope: StaffScope, files: FileReference[]): Promise<ModelFile[]> {
  const modelFiles: ModelFile[] = [];
  for (const { id, mime } of files) {
    const bytes = await readFileBytes(scope, id);
    if (!bytes) continue;
    modelFiles.push(
      mime === PDF_MIME_TYPE
        ? { mime, bytes }
        : await normalizeImage(bytes, { maxEdgePixels: MAX_PICTURE_EDGE }),
    );
  }
  return modelFiles;
}

/** Masks each word of `name` in `text`. Initials stay, because they cannot be told from variables. */
function redactName(text: string, name: string): string {
  const words = name.split(/\s+/).filter((word) => word.length > 2);
  if (words.length === 0) return text;
  const pattern = `(?<![\\p{L}\\p{M}])(${words.map(escapeRegExp).join('|')})(?![\\p{L}\\p{M}])`;
  return text.replace(new RegExp(pattern, 'giu'), '[name]');
}

async function buildModelRequest(scope: StaffScope, request: SuggestRequest): Promise<FeedbackRequest> {
  const [content, submission] = await Promise.all([
    getContent(scope, request),
    getNamedSubmission(scope, request),
  ]);
  const files = [...content.attachments, ...submission.files];
  if (files.length > MAX_FILE_COUNT || sumBy(files, (file) => file.sizeBytes) > MAX_TOTAL_BYTES)
    throw new FeedbackModelError('tooLarge');
  const { title, body: html, maxMarks } = content;
  return {
    task: { title, html, maxMarks, files: await loadModelFiles(scope, content.attachments) },
    work: {
      text: redactName(submission.text, submission.studentName),
      files: await loadModelFiles(scope, submission.files),
    },
  };
}

function constrainDraft({ marks, feedback }: FeedbackDraft, maxMarks: number | null): FeedbackDraft {
  return {
    marks: marks === null || maxMarks === null ? null : round(clamp(marks, 0, maxMarks), 2),
    feedback: feedback.trim().slice(0, MAX_FEEDBACK_LENGTH),
  };
}

/** Returns the workspace's counter of suggestions for its current day. */
export function getSuggestionCounter(scope: WorkspaceScope) {
  const limit = {
    name: 'ai-suggestions',
    maxAttempts: DAILY_LIMITS_BY_PLAN[scope.workspace.plan],
    windowSeconds: 24 * 3_600,
    messageKey: 'submissions.suggestionLimit',
  } as const;
  return getRateCounter(scope, limit, `${scope.workspace._id}:${scope.today}`);
}

/** Asks the model for a draft of marks and feedback. It stores nothing but the count of calls. */
export async function suggestFeedback(scope: StaffScope, request: SuggestRequest): Promise<FeedbackDraft> {
  requirePlanFeature(scope, 'aiSuggestions');
  const { feedbackModel } = scope.runtime.services;
  if (!feedbackModel) throw createNotFoundError();

  const counter = getSuggestionCounter(scope);
  await counter.consumeAttempt();
  try {
    const modelRequest = await buildModelRequest(scope, request);
    return constrainDraft(await feedbackModel.draftFeedback(modelRequest), modelRequest.task.maxMarks);
  } catch (error) {
    if (!(error instanceof FeedbackModelError)) throw error;
    const isTooLarge = error.reason === 'tooLarge';
    if (isTooLarge) await counter.refundAttempt();
    else scope.runtime.logger.warn({ err: error }, 'AI suggestion failed');
    // Not 503, which the app would retry.
    throw createError(
      isTooLarge ? 'PAYLOAD_TOO_LARGE' : 'BAD_GATEWAY',
      `submissions.suggestionFailures.${error.reason}`,
    );
  }
}
