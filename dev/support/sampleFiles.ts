import { buffer as readBuffer } from 'node:stream/consumers';
import escapeHtml from 'escape-html';
import PdfDocument from 'pdfkit';
import sharp from 'sharp';
import type { SignedInUser } from './users';

/** The shape that Playwright's file chooser also takes. */
export interface SampleFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

const SOLUTION_LINES = [
  'Q1.  x² − 5x + 6 = 0',
  '(x − 2)(x − 3) = 0',
  'x = 2  or  x = 3',
  '',
  'Q2.  2x² − 8 = 0',
  'x = ±2',
];
const QUESTION_LINES = ['Quadratic equations', '', '1. Solve x² - 5x + 6 = 0.', '2. Solve 2x² - 8 = 0.'];

/** Draws a ruled notebook page. */
export async function createNotebookPhoto(lines = SOLUTION_LINES): Promise<SampleFile> {
  const rules = Array.from(
    { length: 18 },
    (_, index) => `<path d="M0 ${140 + index * 60}H900" stroke="#a9c1dd"/>`,
  );
  const text = lines.map((line, index) => `<text x="130" y="${190 + index * 60}">${escapeHtml(line)}</text>`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200">
    <rect width="900" height="1200" fill="#fbf9f1"/>${rules.join('')}<path d="M110 0V1200" stroke="#e08a8a"/>
    <g font-family="serif" font-style="italic" font-size="40" fill="#1c2f80">${text.join('')}</g></svg>`;
  return {
    name: 'page.jpg',
    mimeType: 'image/jpeg',
    buffer: await sharp(Buffer.from(svg)).jpeg().toBuffer(),
  };
}

export async function createWorksheetPdf(lines = QUESTION_LINES): Promise<SampleFile> {
  const document = new PdfDocument({ size: 'A4' });
  document.fontSize(18).text(lines.join('\n'), { lineGap: 8 }).end();
  return { name: 'worksheet.pdf', mimeType: 'application/pdf', buffer: await readBuffer(document) };
}

/** Uploads through a signed URL and returns the file's id. */
export async function uploadFile(user: SignedInUser, workspaceId: string, file: SampleFile): Promise<string> {
  const ticket = await user.api.files.createUpload({
    workspaceId,
    name: file.name,
    mime: file.mimeType,
    sizeBytes: file.buffer.length,
  });
  const response = await fetch(`${user.serverUrl}${ticket.uploadPath}`, {
    method: 'PUT',
    body: new Uint8Array(file.buffer),
  });
  if (!response.ok)
    throw new Error(`Upload of ${file.name} failed with status ${response.status}: ${await response.text()}`);
  return ticket.fileId;
}
