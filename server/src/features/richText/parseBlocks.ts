import type { RichTextBlock, RichTextStyle, TextSpan } from '@tuition/core/richText';
import { Parser } from 'htmlparser2';

/** A block whose maths is still source text. */
export type TextBlock = Omit<RichTextBlock, 'cells'> & { cells: TextSpan[][] };

interface OpenElement {
  name: string;
  url?: string;
  /** The number of items so far, in a list. */
  itemCount: number;
}

const STYLES_BY_TAG: Record<string, RichTextStyle | undefined> = {
  b: 'bold',
  th: 'bold',
  i: 'italic',
  u: 'underline',
  s: 'strike',
  code: 'code',
  pre: 'code',
  sub: 'subscript',
  sup: 'superscript',
};
const BLOCK_TAG_PATTERN = /^(p|br|h\d|blockquote|pre|ul|ol|li|table|tr)$/;

function isList({ name }: OpenElement): boolean {
  return name === 'ul' || name === 'ol';
}

/** Flattens the parser's events into blocks. A block starts at its first text, so empty elements leave none. */
class BlockCollector {
  readonly blocks: TextBlock[] = [];
  private readonly openElements: OpenElement[] = [];
  private currentBlock: TextBlock | null = null;
  private pendingMarker: string | null = null;

  openElement(name: string, url: string | undefined): void {
    this.endBlockAt(name);
    this.openElements.push({ name, url, itemCount: 0 });
    if (name === 'td' || name === 'th') this.getCurrentBlock().cells.push([]);
    const list = name === 'li' && this.openElements.findLast(isList);
    if (list) {
      list.itemCount += 1;
      this.pendingMarker = list.name === 'ol' ? `${list.itemCount}.` : '•';
    }
  }

  closeElement(name: string): void {
    this.openElements.pop();
    this.endBlockAt(name);
  }

  addText(sourceText: string): void {
    const text = this.isInside(/^pre$/) ? sourceText : sourceText.replace(/[ \t\r\n]+/g, ' ');
    const isAtCellStart = !this.currentBlock?.cells.at(-1)?.length;
    if (isAtCellStart && text === ' ') return;

    const { cells } = this.getCurrentBlock();
    const spans = cells.at(-1) ?? [];
    if (cells.length === 0) cells.push(spans);
    const styles = [...new Set(this.openElements.flatMap(({ name }) => STYLES_BY_TAG[name] ?? []))];
    const url = this.openElements.findLast((element) => /^https?:\/\//i.test(element.url ?? ''))?.url ?? null;
    const previousSpan = spans.at(-1);
    if (previousSpan?.url === url && previousSpan.styles.join() === styles.join()) previousSpan.text += text;
    else spans.push({ kind: 'text', text, styles, url });
  }

  private isInside(tagPattern: RegExp): boolean {
    return this.openElements.some(({ name }) => tagPattern.test(name));
  }

  private endBlockAt(tagName: string): void {
    if (!BLOCK_TAG_PATTERN.test(tagName)) return;
    if (this.isInside(/^tr$/)) this.addText(' ');
    else this.currentBlock = null;
  }

  private getBlockKind(): TextBlock['kind'] {
    if (this.isInside(/^tr$/)) return 'tableRow';
    if (this.isInside(/^pre$/)) return 'code';
    if (this.isInside(/^h\d$/)) return 'heading';
    return this.isInside(/^blockquote$/) ? 'quote' : 'paragraph';
  }

  private getCurrentBlock(): TextBlock {
    if (this.currentBlock) return this.currentBlock;
    const indentLevel = this.openElements.filter(isList).length;
    this.currentBlock = { kind: this.getBlockKind(), indentLevel, marker: this.pendingMarker, cells: [] };
    this.pendingMarker = null;
    this.blocks.push(this.currentBlock);
    return this.currentBlock;
  }
}

export function parseBlocks(sanitizedHtml: string): TextBlock[] {
  const collector = new BlockCollector();
  new Parser({
    onopentag: (name, attributes) => collector.openElement(name, attributes.href),
    onclosetag: (name) => collector.closeElement(name),
    ontext: (text) => collector.addText(text),
  }).end(sanitizedHtml);
  return collector.blocks;
}
