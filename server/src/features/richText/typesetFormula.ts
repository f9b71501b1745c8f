import { MathJaxMhchemFontExtension } from '@mathjax/mathjax-mhchem-font-extension/js/svg.js';
import { MathJaxTexFont } from '@mathjax/mathjax-tex-font/js/svg.js';
import type { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';
import { liteAdaptor } from '@mathjax/src/js/adaptors/liteAdaptor.js';
import { RegisterHTMLHandler } from '@mathjax/src/js/handlers/html.js';
import { TeX } from '@mathjax/src/js/input/tex.js';
import '@mathjax/src/js/input/tex/ams/AmsConfiguration.js';
import '@mathjax/src/js/input/tex/mhchem/MhchemConfiguration.js';
import { mathjax } from '@mathjax/src/js/mathjax.js';
import { SVG } from '@mathjax/src/js/output/svg.js';
import type { FormulaSpan } from '@tuition/core/richText';
import { attempt, memoize } from 'es-toolkit';
import QuickLRU from 'quick-lru';
import sanitizeHtml from 'sanitize-html';
import svgpath from 'svgpath';
import type { FormulaSource } from './splitFormulas';

const MAX_TEX_LENGTH = 1_000;
const MAX_BRACE_DEPTH = 12;
const MAX_SIZE_EM = 200;
const MAX_CACHED_OUTLINES = 500;
const UNITS_PER_EM = 1_000;
/** These keep state between formulas, set attributes, or expand to output far larger than their source. */
const FORBIDDEN_TEX_PATTERN =
  /\\(DeclareMathOperator|newcolumntype|label|tag|mmlToken|pmb)|align(ed)?at|\{array\}[^&\\]*\*/;
/** MathJax styles a table's rules in a style sheet, which the app does not have. */
const RULE_ATTRIBUTES = { 'stroke-width': '70', fill: 'none' };

const adaptor = liteAdaptor();
RegisterHTMLHandler(adaptor);
MathJaxTexFont.addExtension(MathJaxMhchemFontExtension);
const mathDocument = mathjax.document('', {
  InputJax: new TeX({
    packages: ['base', 'ams', 'mhchem'],
    formatError(_jax: unknown, error: { message: string }) {
      throw new SyntaxError(error.message);
    },
  }),
  OutputJax: new SVG({ fontData: MathJaxTexFont, fontCache: 'none', linebreaks: { inline: false } }),
});

function getBraceDepth(tex: string): number {
  let depth = 0;
  let maxDepth = 0;
  for (const [token] of tex.matchAll(/\\.|[{}]/g)) {
    if (token === '{') depth += 1;
    if (token === '}') depth -= 1;
    maxDepth = Math.max(maxDepth, depth);
  }
  return maxDepth;
}

/** Relative coordinates make a glyph's outline about a quarter shorter. */
const shortenOutline = memoize((pathData: string) => svgpath(pathData).rel().round(2).toString(), {
  cache: new QuickLRU<string, string>({ maxSize: MAX_CACHED_OUTLINES }),
});

/** Reduces MathJax's output to the shapes that react-native-svg draws. */
function sanitizeSvg(svg: string): string {
  const geometry = ['viewBox', 'transform', 'd', 'x', 'y', 'x1', 'y1', 'x2', 'y2', 'width', 'height'];
  return sanitizeHtml(svg, {
    allowedTags: ['svg', 'g', 'path', 'rect', 'line', 'text'],
    allowedAttributes: { '*': [...geometry, 'fill', 'stroke', 'stroke-width', 'font-size'] },
    parser: { lowerCaseAttributeNames: false },
    transformTags: {
      '*': (tagName, attribs) => {
        if (attribs.d) return { tagName, attribs: { ...attribs, d: shortenOutline(attribs.d) } };
        const isRule = 'data-line' in attribs || 'data-frame' in attribs;
        return { tagName, attribs: isRule ? { ...attribs, ...RULE_ATTRIBUTES } : attribs };
      },
    },
  });
}

/** Returns null when the TeX is invalid, or exceeds a limit of length, nesting or size. */
export function typesetFormula({ tex, isDisplay }: FormulaSource): FormulaSpan | null {
  if (tex.length > MAX_TEX_LENGTH || getBraceDepth(tex) > MAX_BRACE_DEPTH || FORBIDDEN_TEX_PATTERN.test(tex))
    return null;
  const [, container] = attempt(() => mathDocument.convert(tex, { display: isDisplay }) as LiteElement);
  if (!container) return null;

  const svg = sanitizeSvg(adaptor.innerHTML(container));
  const viewBox = /^<svg[^>]* viewBox="([^"]+)"/.exec(svg)?.[1];
  if (viewBox === undefined) return null;
  const [, top = 0, width = 0, height = 0] = viewBox.split(' ').map((units) => Number(units) / UNITS_PER_EM);
  const fitsLimit = width <= MAX_SIZE_EM && height <= MAX_SIZE_EM;
  return fitsLimit ? { kind: 'formula', tex, svg, width, height, depth: height + top, isDisplay } : null;
}
