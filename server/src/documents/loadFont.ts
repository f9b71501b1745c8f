import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { clone, memoize } from 'es-toolkit';
import { create as parseFont, type Font, type GlyphRun } from 'fontkit';
import QuickLRU from 'quick-lru';

declare global {
  namespace PDFKit.Mixins {
    /** pdfkit accepts a parsed font, which its type declarations omit. */
    interface PDFFont {
      font(source: Font): this;
    }
  }
}

const MAX_CACHED_WORDS_PER_FONT = 500;

/** Returns a `layout` function that shapes each word once. It takes no OpenType features. */
function createCachedLayout(font: Font): (word: string) => GlyphRun {
  const layOutWord = font.layout.bind(font);
  const runsByWord = new QuickLRU<string, GlyphRun>({ maxSize: MAX_CACHED_WORDS_PER_FONT });
  return (word) => {
    const run = runsByWord.get(word) ?? layOutWord(word);
    runsByWord.set(word, run);
    // pdfkit scales `positions` in place, so each caller gets a copy.
    return Object.assign(clone(run), { positions: run.positions.map((position) => ({ ...position })) });
  };
}

/** Documents share each parsed font and its shaped words, because most of their words are the same labels. */
export const loadFont = memoize((fontId: string): Font => {
  const filePath = createRequire(import.meta.url).resolve(`@fontsource/${fontId}-normal.woff`);
  const font = parseFont(readFileSync(filePath)) as Font;
  return Object.assign(font, { layout: createCachedLayout(font) });
});
