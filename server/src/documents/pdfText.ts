/** Text in mixed scripts. pdfkit has no font fallback, so each line is split into runs of one font. */

import { sumBy } from 'es-toolkit';
import { loadFont } from './loadFont';

export interface TextStyle {
  size: number;
  color: string;
  isBold?: boolean;
  alignsRight?: boolean;
}

const LINE_HEIGHT_RATIO = 1.5;
const BASELINE_RATIO = 1.1;
const INDIC_SCRIPTS = [
  'Devanagari',
  'Bengali',
  'Gujarati',
  'Gurmukhi',
  'Kannada',
  'Malayalam',
  'Oriya',
  'Tamil',
  'Telugu',
];

function getIndicFontName(script: string): string {
  const subset = script.toLowerCase();
  return `noto-sans-${subset}/files/noto-sans-${subset}-${subset}`;
}

const LATIN_FONT_NAME = 'noto-sans/files/noto-sans-latin';
const LATIN_TEXT_PATTERN = /^[ -ÿ]+$/;
const FONT_RULES = [
  ...INDIC_SCRIPTS.map((script) => ({
    pattern: new RegExp(`\\p{Script=${script}}`, 'u'),
    fontName: getIndicFontName(script),
  })),
  { pattern: /[₹।॥]/, fontName: getIndicFontName('Devanagari') },
  { pattern: /[\u0100-\u02AF\u1E00-\u1EFF]/, fontName: 'noto-sans/files/noto-sans-latin-ext' },
];

const graphemeSegmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });
function splitGraphemes(text: string): string[] {
  return Array.from(graphemeSegmenter.segment(text), ({ segment }) => segment);
}

function splitFontRuns(text: string): { fontName: string; text: string }[] {
  if (LATIN_TEXT_PATTERN.test(text)) return [{ fontName: LATIN_FONT_NAME, text }];
  const runs: { fontName: string; text: string }[] = [];
  for (const grapheme of splitGraphemes(text)) {
    const fontName = FONT_RULES.find(({ pattern }) => pattern.test(grapheme))?.fontName ?? LATIN_FONT_NAME;
    const lastRun = runs.at(-1);
    if (lastRun?.fontName === fontName) lastRun.text += grapheme;
    else runs.push({ fontName, text: grapheme });
  }
  return runs;
}

function selectFont(pdf: PDFKit.PDFDocument, fontName: string, style: TextStyle): PDFKit.PDFDocument {
  const fontId = `${fontName}-${style.isBold ? 600 : 400}`;
  return pdf.font(loadFont(fontId)).fontSize(style.size);
}

function measureWidth(pdf: PDFKit.PDFDocument, text: string, style: TextStyle): number {
  return sumBy(splitFontRuns(text), (run) => selectFont(pdf, run.fontName, style).widthOfString(run.text));
}

/** Breaks `text` at spaces, and inside a word only when that word alone exceeds `width`. */
function wrapLines(pdf: PDFKit.PDFDocument, text: string, width: number, style: TextStyle): string[] {
  if (measureWidth(pdf, text, style) <= width) return [text];
  const pieces = text
    .split(/(?<= )/)
    .flatMap((word) => (measureWidth(pdf, word, style) > width ? splitGraphemes(word) : [word]));
  const lines: string[] = [];
  let line = '';
  for (const piece of pieces) {
    if (line !== '' && measureWidth(pdf, (line + piece).trimEnd(), style) > width) {
      lines.push(line.trimEnd());
      line = '';
    }
    line += piece;
  }
  return [...lines, line.trimEnd()];
}

/** Wraps `text` to `width`. Returns its height, and a function that draws it from a top left corner. */
export function layOutText(pdf: PDFKit.PDFDocument, text: string, width: number, style: TextStyle) {
  const lines = wrapLines(pdf, text.normalize('NFC').replace(/\s+/g, ' ').trimEnd(), width, style);
  const lineHeight = style.size * LINE_HEIGHT_RATIO;

  function drawText(left: number, top: number): void {
    for (const [index, line] of lines.entries()) {
      const baselineY = top + index * lineHeight + style.size * BASELINE_RATIO;
      let x = style.alignsRight ? left + width - measureWidth(pdf, line, style) : left;
      for (const run of splitFontRuns(line)) {
        selectFont(pdf, run.fontName, style)
          .fillColor(style.color)
          .text(run.text, x, baselineY, { lineBreak: false, baseline: 'alphabetic' });
        x += pdf.widthOfString(run.text);
      }
    }
  }
  return { height: lines.length * lineHeight, drawText };
}
