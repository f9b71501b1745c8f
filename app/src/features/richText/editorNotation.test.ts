import { expect, test } from 'vitest';
import { decodeEditorHtml, encodeEditorHtml, hasNestedLines } from './editorNotation';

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

test('a nested list is encoded as one list, with a mark for each enclosing item', () => {
  expect(encodeEditorHtml('<ol><li>a<ul><li>b<ol><li>c</li><li>d</li></ol></li></ul>e</li></ol>')).toBe(
    '<ol><li>a</li><li>» • b</li><li>»» 1. c</li><li>»» 2. d</li><li>» e</li></ol>',
  );
});

test.each([
  '<p>a</p><ol><li>b</li></ol><p>c</p><ul><li>d</li></ul>',
  '<ol><li>a<ul><li>b<ol><li>c</li></ol></li><li>d</li></ul></li><li>e</li></ol>',
  '<ul><li>a<ol><li>b</li></ol><ul><li>c</li></ul><p>d</p></li></ul>',
  '<ol><li><ol><li></li><li>a</li></ol></li></ol>',
  '<ul><li>a<ul><li><b>x<sup>2</sup></b> <a href="https://example.com">b</a></li></ul></li></ul>',
  '<ol><li>a<table><tr><td>b</td></tr><tr><td>c</td></tr></table></li><li>d</li></ol>',
  '<ol><li><table><tr><td>a</td></tr><tr><td>b</td></tr></table><ul><li>c</li></ul></li></ol>',
])('the list %s is decoded whole', (html) => {
  expect(decodeEditorHtml(encodeEditorHtml(html))).toBe(html);
});

test.each([
  '<ul><li>a</li><li>» b</li></ul>',
  '<ol><li>a<p>1947. b</p><p><b>• c</b></p><p>2.5 kg</p></li></ol>',
])('stored text that resembles the list notation stays text in %s', (html) => {
  expect(decodeEditorHtml(encodeEditorHtml(html))).toBe(html);
});

test.each([
  '<ul><li>a</li><ul><li>b</li></ul></ul>',
  '<ul>\n  <li>\n    <p>a</p>\n    <ul>\n      <li><p>b</p></li>\n    </ul>\n  </li>\n</ul>',
  '<ul><li>a<br /><ul><li>b</li></ul></li></ul>',
])('%j is encoded without extra lines', (html) => {
  expect(encodeEditorHtml(html)).toBe('<ul><li>a</li><li>» • b</li></ul>');
});

test("Android's character references are decoded in a nested list", () => {
  expect(
    decodeEditorHtml('<ol>\n<li>a</li>\n<li>&#187; &#8226; b</li>\n<li>&#187; &#8288;5. c</li>\n</ol>'),
  ).toBe('<ol><li>a<ul><li>b</li></ul><p>5. c</p></li></ol>');
});

test.each(['<b>» 1. b</b>', '» <b>1. b</b>'])(
  'a style over the marks of %s keeps the item nested',
  (line) => {
    expect(decodeEditorHtml(`<ul><li>a</li><li>${line}</li></ul>`)).toBe(
      '<ul><li>a<ol><li><b>b</b></li></ol></li></ul>',
    );
  },
);

test('an inner item whose parent was deleted keeps its depth and takes no number', () => {
  expect(decodeEditorHtml('<ol><li>» • a</li><li>b</li></ol>')).toBe(
    '<ul><li><ul><li>a</li></ul></li></ul><ol><li>b</li></ol>',
  );
});

test('a table inside a cell is encoded as cells of the outer row', () => {
  const innerTable = '<table><tr><td>b</td></tr><tr><td>c</td></tr></table>';
  expect(encodeEditorHtml(`<table><tr><td>a${innerTable}</td><td>d</td></tr></table>`)).toBe(
    '<p>¦ a ¦ b ¦ c ¦ d</p>',
  );
});

test.each([
  ['<ol><li>a<ul><li>b</li></ul></li></ol>', true],
  ['<ol><li>a<table><tr><td>b</td></tr></table></li></ol>', true],
  ['<ol><li>a</li></ol><ul><li>b</li></ul>', false],
])('hasNestedLines(%s) is %s', (html, expected) => {
  expect(hasNestedLines(html)).toBe(expected);
});

test('an inner list that follows another keeps its own numbering', () => {
  const html = '<ul><li>a<ol><li>b</li></ol><ol><li>c</li></ol></li></ul>';
  expect(decodeEditorHtml(encodeEditorHtml(html))).toBe(html);
});

test('text after an empty inner item stays in the outer item', () => {
  expect(decodeEditorHtml(encodeEditorHtml('<ul><li>a<ul><li></li></ul>b</li></ul>'))).toBe(
    '<ul><li>a<ul><li></li></ul><p>b</p></li></ul>',
  );
});

test('scripts are decoded to a depth of 32', () => {
  const html = decodeEditorHtml(`<p>${'^‹'.repeat(16_000)}x${'›'.repeat(16_000)}</p>`);
  expect(html.match(/<sup>/g)).toHaveLength(32);
});

test.each([
  ['x<sup>a<br />b</sup>', 'x<sup>a</sup><p><sup>b</sup></p>'],
  ['<b><i>a<br />b</i></b> c', '<b><i>a</i></b><p><b><i>b</i></b> c</p>'],
  [
    '<a href="https://a.example">a<br />b</a>',
    '<a href="https://a.example">a</a><p><a href="https://a.example">b</a></p>',
  ],
])('in a list item, %s keeps its style on both lines', (itemHtml, expectedHtml) => {
  expect(decodeEditorHtml(encodeEditorHtml(`<ul><li>${itemHtml}</li></ul>`))).toBe(
    `<ul><li>${expectedHtml}</li></ul>`,
  );
});
