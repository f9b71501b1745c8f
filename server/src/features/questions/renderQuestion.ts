import { MAX_QUESTION_COUNT, type QuestionSource } from '@tuition/core/questions';
import escapeHtml from 'escape-html';
import { renderRichText } from '../richText';

async function renderPlainText(text: string, fieldPath: string) {
  if (text === '') return [];
  const paragraphs = text.split('\n').map((line) => `<p>${escapeHtml(line)}</p>`);
  return (await renderRichText(paragraphs.join(''), fieldPath)).blocks;
}

/** Adds the blocks that the app draws. Throws a 400 error for the field that has invalid maths. */
export async function renderQuestion(source: QuestionSource) {
  return {
    ...source,
    textBlocks: await renderPlainText(source.text, 'text'),
    optionBlocks: await Promise.all(
      source.options.map((option, index) => renderPlainText(option, `options.${index}`)),
    ),
    solutionBlocks: await renderPlainText(source.solution, 'solution'),
  };
}

export function createSortKey(now: Date, importIndex = 0): number {
  return now.getTime() * MAX_QUESTION_COUNT - importIndex;
}
