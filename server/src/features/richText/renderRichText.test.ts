import fc from 'fast-check';
import { expect, test } from 'vitest';
import { renderRichText } from './renderRichText';

const render = (html) => renderRichText(html, 'body');
const renderSpans = async (html) => (await render(html)).blocks.flatMap((block) => block.cells.flat());

test.each([
  ['<p onclick="steal()">Hi</p><script>steal()</script>', '<p>Hi</p>'],
  ['<a href="javascript:steal()">link</a>', '<a>link</a>'],
  ['<img src=x onerror=steal()><iframe src="https://a.example"></iframe>text', 'text'],
  ['<html><p style="color:red"><strong>Bold</strong></p></html>', '<p><b>Bold</b></p>'],
  ['<html><p></p><br></html>', ''],
])('%s is sanitised to "%s"', async (html, expected) => {
  expect((await render(html)).html).toBe(expected);
});

test('sanitised HTML holds no script, handler or script URL, whatever the input', async () => {
  const fragments = [
    '<script>',
    '</script>',
    '<a ',
    'href="javascript:x"',
    ' onload=x',
    '>',
    '<',
    '<svg>',
    '<p',
    'a',
    '<!--',
  ];
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom(...fragments), { maxLength: 20, size: 'max' }),
      async (parts) => {
        expect((await render(parts.join(''))).html).not.toMatch(/<script|<svg|<[^>]*(onload|javascript:)/);
      },
    ),
  );
});

test('subscripts and superscripts are kept', async () => {
  expect(await renderSpans('H<sub>2</sub>O x<sup>2</sup>')).toMatchObject([
    { text: 'H', styles: [] },
    { text: '2', styles: ['subscript'] },
    { text: 'O x', styles: [] },
    { text: '2', styles: ['superscript'] },
  ]);
});

test('a nested list does not interrupt the numbering', async () => {
  const { blocks } = await render('<ol><li><p>One</p><ul><li>Inner</li></ul></li>\n<li>Two</li></ol>');
  expect(blocks).toMatchObject([
    { marker: '1.', indentLevel: 1 },
    { marker: '•', indentLevel: 2 },
    { marker: '2.', indentLevel: 1 },
  ]);
});

test('a table row keeps its cells, also an empty one', async () => {
  const { blocks } = await render('<table><tr>\n<th>x</th><td></td><td><p>2</p></td></tr></table>');
  expect(blocks).toMatchObject([{ kind: 'tableRow', cells: [[{ text: 'x' }], [], [{ text: '2 ' }]] }]);
});

test('only a web link can be opened', async () => {
  expect(await renderSpans('<a href="https://a.example">a</a><a href="/api/account">b</a>')).toMatchObject([
    { url: 'https://a.example' },
    { url: null },
  ]);
});

test.each([
  ['Solve $x^2 &lt; 4$ now', ['Solve ', { tex: 'x^2 < 4' }, ' now']],
  ['$ a + b $', [{ tex: 'a + b' }]],
  ['$$a$$', [{ tex: 'a' }]],
  ['It costs $5 and $10', ['It costs $5 and $10']],
  ['\\$x\\$', ['$', 'x$']],
  ['<code>$HOME/$USER</code>', ['$HOME/$USER']],
])('%s is split into text and maths', async (html, expected) => {
  expect((await renderSpans(html)).map(({ text, tex }) => text ?? { tex })).toEqual(expected);
});

test.each([
  '\\frac{-b\\pm\\sqrt{b^2-4ac}}{2a}',
  '\\int_0^\\pi \\sin x\\,dx',
  '\\begin{pmatrix}1&amp;2\\\\3&amp;4\\end{pmatrix}',
  '\\vec{F}\\in\\mathbb{R}^3',
  '\\ce{2H2 + O2 -> 2H2O}',
])('%s is typeset as paths that need no font', async (tex) => {
  const [formula] = await renderSpans(`$${tex}$`);
  expect(formula.svg).toMatch(/^<svg.*<path d=/);
  expect(formula.svg).not.toMatch(/<text|<use|style=/);
});

test('a formula of nine glyphs is stored in less than 5 KB', async () => {
  const [formula] = await renderSpans('$a = 123\\,m/s^2$');
  expect(formula.svg.length).toBeLessThan(5_000);
});

test.each([
  ['invalid TeX', '$\\frac{1$', 'could not be read'],
  ['an unknown command', '$\\href{https://a.example}{x}$', 'could not be read'],
  ['a definition that would outlast the formula', '$\\DeclareMathOperator{\\sin}{cos}$', 'could not be read'],
  ['deeply nested TeX', `$${'{'.repeat(13)}x${'}'.repeat(13)}$`, 'could not be read'],
  ['an enormous rule', '$\\rule{9999em}{9999em}$', 'could not be read'],
  ['201 formulas', '$x$ '.repeat(201), 'too much maths'],
  ['deeply nested HTML', '<b>'.repeat(33), 'nested more than 32'],
  ['1,001 paragraphs', '<p>a</p>'.repeat(1_001), 'at most 1000 lines'],
])('%s is refused', async (_name, html, expectedMessage) => {
  await expect(render(html)).rejects.toThrow(expectedMessage);
});

test('line breaks do not count as nesting', async () => {
  expect((await render('a<br>'.repeat(100))).blocks).toHaveLength(100);
});
