import {
  getOptionIndex,
  inferQuestionKind,
  OPTION_LETTERS,
  parseAnswerKey,
  type AnswerKey,
} from './answerKey';
import { questionTextsSchema, type ImportProblem, type QuestionSource } from './contract';
import { splitQuestions, type QuestionBlock } from './splitQuestions';

const EXCERPT_LENGTH = 80;

export function createImportProblem(
  line: number,
  text: string,
  reason: ImportProblem['reason'],
): ImportProblem {
  return { line, reason, excerpt: text.trim().slice(0, EXCERPT_LENGTH) };
}

/** Reads labels, a label followed by its option's text (`(b) 9 m`), or an option's text alone. */
function resolveKey(answer: string, options: string[], hasNumericLabels: boolean): AnswerKey | null {
  const key = parseAnswerKey(answer, options.length);
  // `2` is ambiguous when it is also the text of an option other than the second.
  const isAmbiguous =
    !hasNumericLabels &&
    /^\d$/.test(answer) &&
    options.includes(answer) &&
    options[getOptionIndex(answer)] !== answer;
  if (key) return isAmbiguous ? null : key;
  const letter = OPTION_LETTERS.find((candidate, index) => {
    const option = options[index];
    if (!option || !answer.endsWith(option)) return false;
    const label = answer.slice(0, -option.length);
    return label === '' || parseAnswerKey(label, options.length)?.[0] === candidate;
  });
  return letter ? [letter] : null;
}

function buildQuestion(block: QuestionBlock): QuestionSource | ImportProblem['reason'] {
  if (block.answer === null) return 'noAnswer';
  const hasValidOptions = block.options.every(
    (option, index) => option.index === index && option.text !== '',
  );
  if (!hasValidOptions || block.options.length === 1) return 'invalidOptions';
  const { data: texts } = questionTextsSchema.safeParse({
    text: block.textLines.join('\n'),
    options: block.options.map((option) => option.text),
    solution: block.solutionLines?.join('\n'),
  });
  if (!texts) return 'invalidText';
  const key = resolveKey(
    block.answer,
    texts.options,
    block.options.some(({ style }) => style.includes('1')),
  );
  return key ? { ...texts, key, kind: inferQuestionKind(key, texts.options.length) } : 'invalidAnswer';
}

/** Drops titles and headings, and joins a solution's later paragraphs to it. */
function mergePlainParagraphs(blocks: QuestionBlock[]): QuestionBlock[] {
  const questionBlocks: QuestionBlock[] = [];
  for (const block of blocks) {
    const text = block.textLines.join('\n');
    const isQuestion =
      block.number !== null || block.answer !== null || block.options.length > 0 || text.endsWith('?');
    if (isQuestion) questionBlocks.push(block);
    else if (!/^(section|part)\b/i.test(text))
      questionBlocks[questionBlocks.length - 1]?.solutionLines?.push(text);
  }
  return questionBlocks.length > 0 ? questionBlocks : blocks;
}

/** Parses questions as tutors type them, and Moodle's Aiken format. An invalid question does not affect the others. */
export function parseQuestions(text: string) {
  const questions: (QuestionSource & { line: number })[] = [];
  const problems: ImportProblem[] = [];
  for (const block of mergePlainParagraphs(splitQuestions(text))) {
    const result = buildQuestion(block);
    if (typeof result === 'string')
      problems.push(createImportProblem(block.line, block.textLines.join(' '), result));
    else questions.push({ ...result, line: block.line });
  }
  return { questions, problems };
}
