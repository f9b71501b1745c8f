import { getOptionIndex } from './answerKey';

/** The lines of one typed question, sorted by role and not yet validated. */
export interface QuestionBlock {
  /** One-based. */
  line: number;
  number: number | null;
  textLines: string[];
  /** `style` is the label that the list's first option would have, such as `(a)`. */
  options: { index: number; style: string; text: string }[];
  optionLines: string[];
  answer: string | null;
  solutionLines: string[] | null;
}

const PREFIXED_NUMBER_PATTERN =
  /^(?:Q|Que|Ques|Question|प्रश्न|प्र)[. ]{0,2}(?:No\.? ?)?(\d{1,3}) ?[.):]? ?(.*)$/i;
const BARE_NUMBER_PATTERN = /^(\d{1,3}) ?(?:\)|\.(?!\d)) ?(.*)$/;
const OPTION_PATTERN = /^([([]?)([a-f1-4])(\)|\]|\.(?!\d)) ?(.*)$/i;
// A hyphen after a space or a colon and before a digit is a minus sign, not a separator.
const ANSWER_PATTERN =
  /^(?:(?:Correct |Right )?Ans(?:wer)?|Correct option|उत्तर)(?=[ .:=–—(-])\.? ?([:=])?(?:[–—-](?![\d.])|\b-)? ?(.*)$/i;
const SOLUTION_PATTERN = /^(?:Sol(?:ution|n)?|Explanation|हल|व्याख्या) ?(?:[.:–-]+ |[.:]|$)(.*)$/i;

function createBlock(line: number, number: number | null, text: string): QuestionBlock {
  return { line, number, textLines: [text], options: [], optionLines: [], answer: null, solutionLines: null };
}

/** Parses a line of one or more options, such as `(a) 6 m (b) 9 m`. Any other line gives an empty list. */
function parseOptions(line: string): QuestionBlock['options'] {
  const [, opener = '', label, closer = '', text = ''] = OPTION_PATTERN.exec(line) ?? [];
  if (!label) return [];
  const index = getOptionIndex(label);
  const style = opener + String.fromCharCode(label.charCodeAt(0) - index) + closer;
  const nextMarker = ` ${opener}${String.fromCharCode(label.charCodeAt(0) + 1)}${closer}`;
  const textWithoutMaths = text.replace(/\$[^$]*\$/g, (formula) => '_'.repeat(formula.length));
  const nextOffset = textWithoutMaths.indexOf(nextMarker);
  const laterOptions = nextOffset < 0 ? [] : parseOptions(text.slice(nextOffset + 1));
  return laterOptions[0]?.text
    ? [{ index, style, text: text.slice(0, nextOffset) }, ...laterOptions]
    : [{ index, style, text }];
}

function appendOptions(block: QuestionBlock, line: string): boolean {
  const options = parseOptions(line);
  const [first] = options;
  if (!first) return false;
  const hasSameStyle = first.style === block.options[0]?.style;
  const isInSequence = first.index === block.options.length && (first.index === 0 || hasSameStyle);
  const isHeading = block.number === null && block.options.length === 0;
  if (BARE_NUMBER_PATTERN.test(line) && (!isInSequence || isHeading)) return false;
  if (first.index === 0 && !hasSameStyle) {
    // A second list in another style shows that the first was a list of statements in the question.
    block.textLines.push(...block.optionLines.splice(0));
    block.options = [];
  }
  block.options.push(...options);
  block.optionLines.push(line);
  return true;
}

function parseQuestionStart(line: string): { number: number; text: string } | null {
  const match = PREFIXED_NUMBER_PATTERN.exec(line) ?? BARE_NUMBER_PATTERN.exec(line);
  return match && { number: Number(match[1]), text: match[2] ?? '' };
}

/** Returns null for a sentence that merely starts with "Answer". */
function parseAnswerLine(line: string): string | null {
  const [, colon, answer] = ANSWER_PATTERN.exec(line) ?? [];
  if (answer === undefined) return null;
  // `Ans:-5` may mean 5 or -5. Keeping the colon makes the answer invalid.
  if (/:-[\d.]/.test(line)) return `:${answer}`;
  return colon || /^([\d(+.−-]|[a-f]{1,4}\b)/i.test(answer) ? answer : null;
}

/** Stores an answer, a solution's first line or options. Returns false for any other line. */
function appendLabelledLine(block: QuestionBlock, line: string): boolean {
  const answer = parseAnswerLine(line);
  if (answer !== null && block.answer === null) {
    block.answer = answer;
    return true;
  }
  if (block.solutionLines) return false;
  const solution = SOLUTION_PATTERN.exec(line)?.[1];
  if (solution === undefined) return block.answer === null && appendOptions(block, line);
  block.solutionLines = [solution];
  return true;
}

/** Continues the solution, the last option or the text. Returns false when `line` starts another block. */
function appendContinuation(block: QuestionBlock, line: string, followsBlankLine: boolean): boolean {
  const start = parseQuestionStart(line);
  if (block.solutionLines) {
    if (followsBlankLine || start?.number === (block.number ?? 0) + 1) return false;
    block.solutionLines.push(line);
    return true;
  }
  const lastOption = block.options[block.options.length - 1];
  if (start || block.answer !== null || (lastOption && followsBlankLine)) return false;
  if (lastOption) {
    lastOption.text += `\n${line}`;
    block.optionLines.push(line);
  } else {
    block.textLines.push(line);
  }
  return true;
}

export function splitQuestions(text: string): QuestionBlock[] {
  const lines = text.split(/\r\n|[\r\n\u2028]/).map((line) =>
    line
      .replace(/\u200B/g, '')
      .replace(/\s+/g, ' ')
      .trim(),
  );
  const blocks: QuestionBlock[] = [];
  for (const [index, line] of lines.entries()) {
    if (line === '') continue;
    const block = blocks[blocks.length - 1];
    if (
      block &&
      (appendLabelledLine(block, line) || appendContinuation(block, line, lines[index - 1] === ''))
    )
      continue;
    const start = parseQuestionStart(line);
    blocks.push(createBlock(index + 1, start?.number ?? null, start?.text ?? line));
  }
  return blocks;
}
