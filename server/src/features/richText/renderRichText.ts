import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { FormulaSpan, RichTextBlock, RichTextSpan } from '@tuition/core/richText';
import { createFieldError } from '../../errors';
import { parseBlocks } from './parseBlocks';
import { sanitizeRichText } from './sanitizeRichText';
import { splitFormulas, type FormulaSource } from './splitFormulas';

const MAX_BLOCK_COUNT = 1_000;
const MAX_FORMULA_COUNT = 200;
const MAX_TOTAL_SVG_LENGTH = 1_000_000;
const QUOTED_TEX_LENGTH = 60;

export interface RenderedRichText {
  /** Sanitised. Store it for editing. */
  html: string;
  /** Store them for the app's `RichText` component. */
  blocks: RichTextBlock[];
}

async function typesetFormulas(sources: FormulaSource[], fieldPath: string) {
  const formulasBySource = new Map<FormulaSource, FormulaSpan>();
  if (sources.length === 0) return formulasBySource;
  if (sources.length > MAX_FORMULA_COUNT) throw createFieldError(fieldPath, 'richText.tooMuchMaths');
  // Imported on first use, because loading MathJax would slow every server start.
  const { typesetFormula } = await import('./typesetFormula');

  let totalSvgLength = 0;
  for (const source of sources) {
    const formula = typesetFormula(source);
    if (!formula)
      throw createFieldError(fieldPath, 'richText.invalidFormula', {
        formula: source.tex.slice(0, QUOTED_TEX_LENGTH),
      });
    totalSvgLength += formula.svg.length;
    if (totalSvgLength > MAX_TOTAL_SVG_LENGTH) throw createFieldError(fieldPath, 'richText.tooMuchMaths');
    formulasBySource.set(source, formula);
    await yieldToEventLoop();
  }
  return formulasBySource;
}

/** Sanitises `untrustedHtml` and typesets its maths. Throws a 400 error for the input field at `fieldPath`. */
export async function renderRichText(untrustedHtml: string, fieldPath: string): Promise<RenderedRichText> {
  const html = sanitizeRichText(untrustedHtml, fieldPath);
  const textBlocks = parseBlocks(html);
  if (textBlocks.length > MAX_BLOCK_COUNT)
    throw createFieldError(fieldPath, 'richText.tooManyBlocks', { maximum: MAX_BLOCK_COUNT });

  const splitBlocks = textBlocks.map((block) => ({
    ...block,
    cells: block.cells.map((spans) => spans.flatMap(splitFormulas)),
  }));
  const sources = splitBlocks.flatMap((block) => block.cells.flat()).filter((part) => part.kind === 'source');
  const formulasBySource = await typesetFormulas(sources, fieldPath);
  const blocks = splitBlocks.map((block) => ({
    ...block,
    cells: block.cells.map((parts) =>
      parts.flatMap<RichTextSpan>((part) =>
        part.kind === 'text' ? part : (formulasBySource.get(part) ?? []),
      ),
    ),
  }));
  return { html: blocks.length === 0 ? '' : html, blocks };
}
