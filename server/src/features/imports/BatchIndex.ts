import { batchFieldsSchema, formatBatchTitle, type BatchFields } from '@tuition/core/batches';
import { compact, memoize, uniq } from 'es-toolkit';
import type { BatchDocument } from '../batches';
import { splitWords } from '../students';
import type { ParsedRow } from './parseRow';

const GRADE_FILLER_WORDS = new Set(['class', 'std', 'standard', 'grade', 'कक्षा', 'st', 'nd', 'rd', 'th']);
const GRADE_PREFIX_PATTERN =
  /^((?:class|std\.?|grade|कक्षा) ?(?:\d{1,2}(?:st|nd|rd|th)?|[ivx]+)|\d{1,2}(?:st|nd|rd|th))[ ,-]+(.+)$/i;
const titleFieldsSchema = batchFieldsSchema.pick({ grade: true, subject: true, name: true });

/** A batch that rows name: one of the workspace, or one that the import creates. */
export interface TargetBatch {
  fields: Pick<BatchFields, 'grade' | 'subject' | 'name'>;
  existing: BatchDocument | null;
}

/** "Class 10 Maths", "10th maths" and "Maths - Std 10" have one key. "C" and "C++" have two. */
function buildBatchKey(title: string): string {
  const words = splitWords(title).filter((word) => !GRADE_FILLER_WORDS.has(word));
  return [...words, ...(title.match(/[+#]+/g) ?? [])].sort().join(' ');
}

function buildTitle({ grade, batch }: Pick<ParsedRow, 'grade' | 'batch'>): string {
  if (batch && GRADE_PREFIX_PATTERN.test(batch)) return batch;
  return compact([grade && /^(\d+|[IVX]+)$/.test(grade) ? `Class ${grade}` : grade, batch]).join(' ');
}

/** The inverse of `formatBatchTitle`, as far as a title shows where its grade ends. */
function splitTitle(title: string): TargetBatch['fields'] {
  const [mainTitle = '', ...nameParts] = title.split(' · ');
  const [, grade = '', subject = mainTitle] = GRADE_PREFIX_PATTERN.exec(mainTitle) ?? [];
  return { grade, subject, name: nameParts.join(' ') };
}

/** Capitalises a title that was typed in lower case, and leaves any other as it is. */
function capitalizeTitle(title: string): string {
  return title === title.toLowerCase()
    ? title.replace(/(?<=^| )\p{Ll}/gu, (letter) => letter.toUpperCase())
    : title;
}

/** Finds the batch that a row names, and plans a new one for an unknown title. */
export class BatchIndex {
  private readonly batches: TargetBatch[];
  private readonly getKey = memoize(buildBatchKey);
  private readonly newBatchesByKey = new Map<string, TargetBatch>();
  private readonly findExisting = memoize((title: string) => this.listExisting(this.getKey(title)));

  constructor(runningBatches: BatchDocument[]) {
    this.batches = runningBatches.map((batch) => ({ fields: batch, existing: batch }));
  }

  /** A whole title wins over a title without its name, and over a name alone. */
  private listExisting(key: string): TargetBatch[] {
    const exactMatches = this.batches.filter(({ fields }) => this.getKey(formatBatchTitle(fields)) === key);
    if (exactMatches.length > 0 || !key) return exactMatches;
    return this.batches.filter(
      ({ fields: { grade, subject, name } }) =>
        name &&
        uniq([`${grade} ${subject}`, `${grade} ${name}`, name]).some((alias) => this.getKey(alias) === key),
    );
  }

  findBatchById(batchId: string): TargetBatch | undefined {
    return this.batches.find((batch) => batch.existing?._id === batchId);
  }

  /** Returns several batches for an ambiguous title, and none for a new title that a batch cannot have. */
  resolveBatches(row: Pick<ParsedRow, 'grade' | 'batch'>): TargetBatch[] {
    const title = buildTitle(row);
    const existing = compact([title, row.batch])
      .map((text) => this.findExisting(text))
      .find((matches) => matches.length > 0);
    if (existing) return existing;

    const key = this.getKey(title);
    const plannedBatch = this.newBatchesByKey.get(key);
    if (plannedBatch) return [plannedBatch];
    const { data: fields } = titleFieldsSchema.safeParse(splitTitle(capitalizeTitle(title)));
    if (!fields) return [];
    const newBatch = { fields, existing: null };
    this.newBatchesByKey.set(key, newBatch);
    return [newBatch];
  }
}
