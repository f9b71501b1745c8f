/**
 * The editor's lists have one level, and one line per item. Whatever lies deeper is held as a further item of the
 * outermost list, with a `»` for each item that encloses it: `» • a` and `»» 1. b` are items of inner lists, and
 * `» c` is another line of the item above.
 */
const DEPTH_MARK = '»';
const BULLET = '•';
/** A word joiner, which is invisible. It precedes stored text that would otherwise be decoded as notation. */
const ESCAPE_MARK = '\u2060';
const TAG_PATTERN = /<[^>]*>/g;
/** Matches a tag, or the text between two tags. */
const TOKEN_PATTERN = /<(\/?)(\w+)[^>]*>|[^<]+/g;
const BLOCK_TAG_NAME_PATTERN = /^(?:p|br|h\d|blockquote|pre|ul|ol|li)$/;
const LIST_TAG_PATTERN = /<(\/?)[ou]l>/g;
const EDITOR_LIST_PATTERN = /<([ou]l)\b[^>]*>(.*?)<\/\1>/gs;
const EDITOR_ITEM_PATTERN = /<li\b[^>]*>(.*?)<\/li>/gs;
const PREFIX_PATTERN = /^\s*((?:»\s*)+)(?:(•|\d+\.(?!\S))\s*)?/;

interface Line {
  /** The number of items that enclose the line, or that enclose its list when it starts an item. */
  depth: number;
  /** The bullet or number of a line that starts an item of an inner list. */
  marker?: string;
  html: string;
}

function stripTags(html: string): string {
  return html.replace(TAG_PATTERN, '');
}

/** Keeps every tag, because a style can start or end among the removed characters. */
function removeLeadingText(html: string, characterCount: number): string {
  const leadingPattern = new RegExp(`^(?:(?:<[^>]*>)*[^<]){${characterCount}}`);
  return html.replace(leadingPattern, (leadingHtml) => leadingHtml.match(TAG_PATTERN)?.join('') ?? '');
}

function decodeLine(itemHtml: string): Line {
  const [prefix = '', depthMarks = '', marker] = PREFIX_PATTERN.exec(stripTags(itemHtml)) ?? [];
  return {
    depth: depthMarks.replace(/\s/g, '').length,
    marker,
    html: removeLeadingText(itemHtml, prefix.length).replace(ESCAPE_MARK, ''),
  };
}

function encodeLine({ depth, marker, html }: Line): string {
  const prefix = (depth > 0 ? `${DEPTH_MARK.repeat(depth)} ` : '') + (marker ? `${marker} ` : '');
  const decodedLine = decodeLine(prefix + html);
  const isAmbiguous = decodedLine.depth !== depth || decodedLine.marker !== marker;
  return prefix + (isAmbiguous ? ESCAPE_MARK : '') + html.trim();
}

function splitIntoLines(listHtml: string): Line[] {
  const lines: Line[] = [];
  const openLists: { isNumbered: boolean; itemCount: number }[] = [];
  let isLineEnded = false;
  for (const [token, closingSlash, tagName = ''] of listHtml.matchAll(TOKEN_PATTERN)) {
    if (tagName === 'ul' || tagName === 'ol') {
      if (closingSlash) openLists.pop();
      else openLists.push({ isNumbered: tagName === 'ol', itemCount: 0 });
    }
    const list = openLists.at(-1);
    const line = lines.at(-1);
    if (list && token === '<li>') {
      list.itemCount += 1;
      const depth = openLists.length - 1;
      const marker = list.isNumbered ? `${list.itemCount}.` : BULLET;
      lines.push({ depth, marker: depth > 0 ? marker : undefined, html: '' });
      isLineEnded = false;
    } else if (BLOCK_TAG_NAME_PATTERN.test(tagName)) {
      isLineEnded ||= token === '</li>' || stripTags(line?.html ?? '').trim() !== '';
    } else if (line && (!isLineEnded || closingSlash)) {
      line.html += token;
    } else if (token.trim() !== '') {
      lines.push({ depth: openLists.length, html: token });
      isLineEnded = false;
    }
  }
  return lines;
}

function buildNestedList(outerTagName: string, lines: Line[]): string {
  const openTagNames: string[] = [];
  let listHtml = '';

  function openList(tagName: string) {
    openTagNames.push(tagName);
    listHtml += `<${tagName}><li>`;
  }

  function closeLists(remainingCount: number) {
    while (openTagNames.length > remainingCount) listHtml += `</li></${openTagNames.pop()}>`;
  }

  function startItem(depth: number, tagName: string) {
    if (openTagNames[depth] === tagName) {
      closeLists(depth + 1);
      listHtml += '</li><li>';
    } else {
      closeLists(depth);
      openList(tagName);
    }
  }

  for (const { depth, marker, html } of lines) {
    // An empty item, which is not drawn, stands in for each missing level.
    while (openTagNames.length < depth) openList('ul');
    if (depth > 0 && !marker) {
      closeLists(depth);
      listHtml += `<p>${html}</p>`;
    } else {
      if (marker === '1.') closeLists(depth);
      const innerTagName = marker === BULLET ? 'ul' : 'ol';
      startItem(depth, depth === 0 ? outerTagName : innerTagName);
      listHtml += html;
    }
  }
  closeLists(0);
  return listHtml;
}

export function hasDepthMarks(editorHtml: string): boolean {
  return editorHtml.includes(`<li>${DEPTH_MARK}`);
}

/** Replaces the content of each outermost list with one item per line. */
export function encodeLists(sanitizedHtml: string): string {
  let editorHtml = '';
  let startIndex = 0;
  let openListCount = 0;
  for (const { 0: tag, 1: closingSlash, index } of sanitizedHtml.matchAll(LIST_TAG_PATTERN)) {
    if (openListCount === 0) {
      editorHtml += sanitizedHtml.slice(startIndex, index) + tag;
      startIndex = index;
    }
    openListCount += closingSlash ? -1 : 1;
    if (openListCount === 0) {
      const lines = splitIntoLines(sanitizedHtml.slice(startIndex, index));
      editorHtml += lines.map((line) => `<li>${encodeLine(line)}</li>`).join('') + tag;
      startIndex = index + tag.length;
    }
  }
  return editorHtml + sanitizedHtml.slice(startIndex);
}

export function decodeLists(editorHtml: string): string {
  return editorHtml.replace(EDITOR_LIST_PATTERN, (_match, tagName: string, itemsHtml: string) => {
    const lines = [...itemsHtml.matchAll(EDITOR_ITEM_PATTERN)].map(([, itemHtml = '']) =>
      decodeLine(itemHtml),
    );
    return buildNestedList(tagName, lines);
  });
}
