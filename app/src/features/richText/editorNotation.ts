/**
 * The editor has no superscripts, subscripts or tables, so it holds them as text: `x^‹2›`, `H_‹2›O`, and a
 * paragraph for each table row, with `¦` before each cell. Neither prose nor TeX uses these marks.
 */
import { decodeLists, encodeLists, hasDepthMarks } from './listNotation';

const CELL_MARK = '¦';
const SCRIPT_PATTERN = /([\^_])‹((?:(?!<\/(?:p|li|h\d)>)[^‹›])*)›/g;
const MAX_SCRIPT_DEPTH = 32;
const INLINE_TAG_PATTERN = /<(\/?)(a|b|i|s|u|code|sup|sub|br)\b[^>]*>/g;
/** A row is a paragraph, or the first line of a list item. */
const ROW_PATTERN = /<(p|li)\b[^>]*>((?:<[bisu]>)*¦.*?)(?:<\/p>|(?=<\/li>|<p>|<[ou]l>))/gs;

export function hasScripts(html: string): boolean {
  return /<su[bp]>/.test(html);
}

export function hasTable(html: string): boolean {
  return html.includes('<tr>');
}

/** Whether a list item holds a list, a table or more than one line. */
export function hasNestedLines(html: string): boolean {
  return hasDepthMarks(encodeEditorHtml(html));
}

/** The cells of a table inside a cell join the outer row, which is also how they are drawn. */
function removeInnerRowTags(html: string): string {
  let openRowCount = 0;
  return html.replace(/<(\/?)tr>/g, (tag, closingSlash: string) => {
    openRowCount += closingSlash ? -1 : 1;
    const isOutermost = openRowCount === (closingSlash ? 0 : 1);
    return isOutermost ? tag : ' ';
  });
}

/** A header cell becomes bold text and a cell's blocks become one line, which is also how they are drawn. */
function encodeRow(cellsHtml: string): string {
  const line = cellsHtml
    .replace(/<th>(.*?)<\/th>/gs, '<td><b>$1</b></td>')
    .replaceAll('<td>', `${CELL_MARK} `)
    .replace(/<\/?(?:td|p|br|h\d|blockquote|pre|ul|ol|li)\b[^>]*>/g, ' ');
  return `<p>${line.replace(/[ \t\r\n]+/g, ' ').trim()}</p>`;
}

/** A style that spans a `CELL_MARK` is closed at the end of one cell and opened again in the next. */
function decodeRow(lineHtml: string): string {
  const openTagNames: string[] = [];
  const cells = lineHtml.split(CELL_MARK).map((cellHtml) => {
    const openingTags = openTagNames.map((name) => `<${name}>`);
    for (const [, closingSlash, name = ''] of cellHtml.matchAll(/<(\/?)([bisu])>/g)) {
      if (closingSlash) openTagNames.pop();
      else openTagNames.push(name);
    }
    const closingTags = openTagNames.map((name) => `</${name}>`).reverse();
    return ['<td>', ...openingTags, cellHtml.trim(), ...closingTags, '</td>'].join('');
  });
  return `<table><tr>${cells.slice(1).join('')}</tr></table>`;
}

/** Each pass decodes the innermost scripts. */
function decodeScripts(html: string, remainingPassCount = MAX_SCRIPT_DEPTH): string {
  const decodedHtml = html.replace(SCRIPT_PATTERN, (_match, sign: string, content: string) =>
    sign === '^' ? `<sup>${content}</sup>` : `<sub>${content}</sub>`,
  );
  return decodedHtml === html || remainingPassCount === 0
    ? html
    : decodeScripts(decodedHtml, remainingPassCount - 1);
}

/** Closes the open inline elements before each line break and reopens them after it, so each line is balanced. */
function splitInlineElementsAtBreaks(html: string): string {
  const openElements: { tagName: string; openingTag: string }[] = [];
  return html.replace(INLINE_TAG_PATTERN, (tag, closingSlash: string, tagName: string) => {
    if (tagName === 'br') {
      const closingTags = openElements.map((element) => `</${element.tagName}>`).reverse();
      return [...closingTags, tag, ...openElements.map((element) => element.openingTag)].join('');
    }
    if (closingSlash) openElements.pop();
    else openElements.push({ tagName, openingTag: tag });
    return tag;
  });
}

/** `sanitizedHtml` comes from the server, so its tags are in lower case and only links have attributes. */
export function encodeEditorHtml(sanitizedHtml: string): string {
  const html = removeInnerRowTags(splitInlineElementsAtBreaks(sanitizedHtml))
    .replaceAll('<sup>', '^‹')
    .replaceAll('<sub>', '_‹')
    .replace(/<\/su[bp]>/g, '›')
    .replace(/<\/?table>/g, '')
    .replace(/<tr>(.*?)<\/tr>/gs, (_match, cellsHtml: string) => encodeRow(cellsHtml));
  return encodeLists(html);
}

export function decodeEditorHtml(editorHtml: string): string {
  // On Android the editor writes every character outside ASCII as a numeric reference.
  const html = editorHtml.replace(/&#(166|187|8226|8249|8250|8288);/g, (_match, code: string) =>
    String.fromCharCode(Number(code)),
  );
  return decodeLists(decodeScripts(html))
    .replace(ROW_PATTERN, (_match, tagName: string, lineHtml: string) =>
      tagName === 'li' ? `<li>${decodeRow(lineHtml)}` : decodeRow(lineHtml),
    )
    .replace(/<\/table>\s*<table>/g, '');
}
