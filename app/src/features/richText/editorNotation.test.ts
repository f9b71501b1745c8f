import { expect, test } from 'vitest';
import { decodeEditorHtml, encodeEditorHtml, hasNestedBlocks } from './editorNotation';

test.each([
  '<p>x<sup>2</sup> + SO<sub>4</sub><sup>2−</sup></p>',
  '<p>e<sup>x<sub><i>n</i></sub></sup></p>',
  '<table><tr><td>$|x|$</td><td></td></tr><tr><td>m<sup>2</sup></td><td><b>4</b></td></tr></table><p>End</p>',
])('%s is encoded without those elements, and decoded whole', (html) => {
  const editorHtml = encodeEditorHtml(html);
  expect(editorHtml).not.toMatch(/<(su[bp]|table|tr|td)>/);
  expect(decodeEditorHtml(editorHtml)).toBe(html);
});

test('a header cell is encoded as bold text, and its paragraphs as one line', () => {
  expect(encodeEditorHtml('<table><tr><th>Unit</th><td><p>kg</p><p>m</p></td></tr></table>')).toBe(
    '<p>¦ <b>Unit</b> ¦ kg m</p>',
  );
});

test("Android's character references and line breaks are decoded", () => {
  expect(decodeEditorHtml('<p>&#166; x^&#8249;2&#8250;</p>\n<p>&#166; 4</p>')).toBe(
    '<table><tr><td>x<sup>2</sup></td></tr><tr><td>4</td></tr></table>',
  );
});

test('a style on a whole row applies to each cell', () => {
  expect(decodeEditorHtml('<p><b>¦ a ¦ b</b></p>')).toBe(
    '<table><tr><td><b>a</b></td><td><b>b</b></td></tr></table>',
  );
});

test.each(['<p>$x^{2} + a_{1}$ and 2^(3)</p>', '<p>|x| + |y|</p>', '<p>a ¦ b</p>', '<p>x^‹2</p><p>3›</p>'])(
  'decoding leaves %s as typed',
  (html) => {
    expect(decodeEditorHtml(html)).toBe(html);
  },
);

test.each([
  ['<ol><li>a<ul><li>b</li></ul></li></ol>', true],
  ['<ol><li><table><tr><td>a</td></tr></table></li></ol>', true],
  ['<ol><li>a</li></ol><ul><li>b</li></ul>', false],
])('hasNestedBlocks(%s) is %s', (html, expected) => {
  expect(hasNestedBlocks(html)).toBe(expected);
});
