import type { TextSpan } from '@tuition/core/richText';

export interface FormulaSource {
  kind: 'source';
  tex: string;
  isDisplay: boolean;
}

/**
 * Matches `\$`, `$$…$$` or `$…$`. Inline maths has no space just inside its delimiters, or a space inside
 * both, and no digit after it, so "$5 and $10" stays text.
 */
const TOKEN_PATTERN = /\\\$|\$\$([^$]+)\$\$|\$([^\s$](?:[^$]*[^\s$\\])?| [^$]+ )\$(?!\d)/g;

/** Splits a span at its maths. Code is left as typed. */
export function splitFormulas(span: TextSpan): (TextSpan | FormulaSource)[] {
  if (span.styles.includes('code')) return [span];
  const parts: (TextSpan | FormulaSource)[] = [];
  let textStart = 0;
  for (const match of span.text.matchAll(TOKEN_PATTERN)) {
    const [token, displayTex, inlineTex] = match;
    const tex = displayTex ?? inlineTex;
    const precedingText = span.text.slice(textStart, match.index);
    parts.push({ ...span, text: tex === undefined ? `${precedingText}$` : precedingText });
    if (tex !== undefined)
      parts.push({ kind: 'source', tex: tex.trim(), isDisplay: displayTex !== undefined });
    textStart = match.index + token.length;
  }
  parts.push({ ...span, text: span.text.slice(textStart) });
  return parts.filter((part) => part.kind === 'source' || part.text !== '');
}
