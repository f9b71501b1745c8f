import { buffer as readBuffer } from 'node:stream/consumers';
import { LIGHT_COLORS as colors } from '@tuition/core/colors';
import { sumBy } from 'es-toolkit';
import PDFDocument from 'pdfkit';
import { layOutText, type TextStyle } from './pdfText';

interface PdfColumn {
  title: string;
  /** A share of the page's width. Defaults to 1. */
  flex?: number;
  alignsRight?: boolean;
}

export type PdfBlock =
  | { type: 'heading'; text: string }
  | { type: 'paragraph'; text: string; color?: 'muted' | 'danger' }
  | { type: 'fields'; fields: [label: string, value: string][] }
  | { type: 'table'; columns: PdfColumn[]; rows: string[][]; totalRow?: string[] };

export interface PdfContent {
  title: string;
  /** `logo` is a JPEG. */
  letterhead: { name: string; subtitle: string; logo?: Buffer | null };
  blocks: PdfBlock[];
  /** Defaults to A4. */
  pageSize?: 'A4' | 'A5';
}

interface Cell {
  text: string;
  flex?: number;
  style: TextStyle;
}

const MARGIN = 36;
const CELL_PADDING = 5;
const LOGO_SIZE = 48;
/** The height that must remain below a heading, so that a page never ends with one. */
const MIN_SECTION_HEIGHT = 100;
const BODY_STYLE: TextStyle = { size: 10, color: colors.text };
const LABEL_STYLE: TextStyle = { size: 10, color: colors.muted };

function getContentWidth(pdf: PDFKit.PDFDocument): number {
  return pdf.page.width - 2 * MARGIN;
}

/** Starts a new page unless `height` fits on the current one. Returns true when it did. */
function breakPageIfNeeded(pdf: PDFKit.PDFDocument, height: number): boolean {
  const overflows = pdf.y + height > pdf.page.height - MARGIN;
  if (overflows) pdf.addPage();
  return overflows;
}

function drawRule(pdf: PDFKit.PDFDocument, color: string, thickness: number): void {
  pdf.rect(MARGIN, pdf.y, getContentWidth(pdf), thickness).fill(color);
}

function drawRow(
  pdf: PDFKit.PDFDocument,
  cells: Cell[],
  {
    padding = 0,
    fillColor,
    onNewPage,
  }: { padding?: number; fillColor?: string; onNewPage?: () => void } = {},
): void {
  const flexWidth = getContentWidth(pdf) / sumBy(cells, ({ flex = 1 }) => flex);
  const layouts = cells.map(({ text, flex = 1, style }) => ({
    width: flex * flexWidth,
    ...layOutText(pdf, text, flex * flexWidth - 2 * padding, style),
  }));
  const height = Math.max(...layouts.map((layout) => layout.height)) + 2 * padding;
  if (breakPageIfNeeded(pdf, height)) onNewPage?.();

  const top = pdf.y;
  if (fillColor) pdf.rect(MARGIN, top, getContentWidth(pdf), height).fill(fillColor);
  let left = MARGIN;
  for (const { width, drawText } of layouts) {
    drawText(left + padding, top + padding);
    left += width;
  }
  pdf.y = top + height;
}

function drawTable(pdf: PDFKit.PDFDocument, { columns, rows, totalRow }: PdfBlock & { type: 'table' }): void {
  function buildCells(texts: string[], style: TextStyle): Cell[] {
    return columns.map(({ flex, alignsRight }, index) => ({
      text: texts[index] ?? '',
      flex,
      style: { ...style, alignsRight },
    }));
  }

  function drawHeader(): void {
    const titles = columns.map((column) => column.title);
    const cells = buildCells(titles, { ...LABEL_STYLE, isBold: true });
    drawRow(pdf, cells, { padding: CELL_PADDING, fillColor: colors.mutedTint });
  }

  drawHeader();
  for (const row of rows) {
    drawRow(pdf, buildCells(row, BODY_STYLE), { padding: CELL_PADDING, onNewPage: drawHeader });
    drawRule(pdf, colors.rule, 0.75);
  }
  if (totalRow) {
    const cells = buildCells(totalRow, { ...BODY_STYLE, size: 12, isBold: true });
    drawRow(pdf, cells, { padding: CELL_PADDING, fillColor: colors.brandTint });
  }
}

function drawBlock(pdf: PDFKit.PDFDocument, block: PdfBlock): void {
  switch (block.type) {
    case 'heading':
      breakPageIfNeeded(pdf, MIN_SECTION_HEIGHT);
      drawRow(pdf, [{ text: block.text, style: { ...BODY_STYLE, size: 13, isBold: true } }]);
      break;
    case 'paragraph':
      for (const text of block.text.split('\n')) {
        drawRow(pdf, [{ text, style: { ...BODY_STYLE, color: colors[block.color ?? 'text'] } }]);
      }
      break;
    case 'fields':
      for (const [label, value] of block.fields) {
        drawRow(pdf, [
          { text: label, style: LABEL_STYLE },
          { text: value, flex: 2, style: { ...BODY_STYLE, isBold: true } },
        ]);
        pdf.y += 3;
      }
      break;
    case 'table':
      drawTable(pdf, block);
  }
  pdf.y += block.type === 'heading' ? 6 : 12;
}

function drawLetterhead(pdf: PDFKit.PDFDocument, { name, subtitle, logo }: PdfContent['letterhead']): void {
  if (logo) pdf.image(logo, MARGIN, MARGIN, { fit: [LOGO_SIZE, LOGO_SIZE], valign: 'center' });
  const indent = logo ? LOGO_SIZE + 12 : 0;
  const width = getContentWidth(pdf) - indent;
  const nameLayout = layOutText(pdf, name, width, { size: 18, color: colors.bar, isBold: true });
  const subtitleLayout = layOutText(pdf, subtitle, width, LABEL_STYLE);
  nameLayout.drawText(MARGIN + indent, MARGIN);
  subtitleLayout.drawText(MARGIN + indent, MARGIN + nameLayout.height);
  pdf.y = MARGIN + Math.max(LOGO_SIZE, nameLayout.height + subtitleLayout.height) + 8;
  drawRule(pdf, colors.bar, 2);
  pdf.y += 16;
}

/** Renders a letterhead, the title and `blocks`, over as many pages as they need. */
export function renderPdf({ title, letterhead, blocks, pageSize = 'A4' }: PdfContent): Promise<Buffer> {
  // An empty `font` skips Helvetica. It is not embedded, and a reader's wider substitute overprints the next run.
  const pdf = new PDFDocument({ size: pageSize, margin: MARGIN, font: '', info: { Title: title } });
  drawLetterhead(pdf, letterhead);
  drawBlock(pdf, { type: 'heading', text: title });
  for (const block of blocks) drawBlock(pdf, block);
  pdf.end();
  return readBuffer(pdf);
}
