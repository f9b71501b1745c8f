import sanitizeHtml from 'sanitize-html';
import { createFieldError } from '../../errors';

const MAX_NESTING_DEPTH = 32;
const BLOCK_TAGS = ['p', 'br', 'h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'blockquote', 'pre', 'ul', 'ol', 'li'];
const TABLE_TAGS = ['table', 'tr', 'th', 'td'];
const INLINE_TAGS = ['a', 'b', 'i', 'u', 's', 'code', 'sub', 'sup'];

/** Keeps only the formatting that the app can show. Throws a 400 error for `fieldPath` on deep nesting. */
export function sanitizeRichText(html: string, fieldPath: string): string {
  let depth = 0;
  return sanitizeHtml(html, {
    allowedTags: [...BLOCK_TAGS, ...TABLE_TAGS, ...INLINE_TAGS],
    allowedAttributes: { a: ['href'] },
    allowedSchemes: ['http', 'https'],
    allowProtocolRelative: false,
    transformTags: { strong: 'b', em: 'i', del: 's', strike: 's', div: 'p', codeblock: 'pre' },
    onOpenTag() {
      depth += 1;
      if (depth > MAX_NESTING_DEPTH)
        throw createFieldError(fieldPath, 'richText.tooDeep', { maximum: MAX_NESTING_DEPTH });
    },
    onCloseTag() {
      depth -= 1;
    },
  }).trim();
}
