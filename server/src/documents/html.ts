import escapeHtml from 'escape-html';

/** Markup that is safe to insert as it is. Construct it directly only from text that no user wrote. */
export class Html {
  constructor(readonly markup: string) {}
}

type HtmlValue = Html | string | number | false | null | undefined | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value instanceof Html) return value.markup;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return value === false || value === null || value === undefined ? '' : escapeHtml(String(value));
}

/** A template tag that escapes every value except nested `html`. False, null and undefined render nothing. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  const parts = literals.map(
    (literal, index) => literal.replace(/\n\s*/g, '\n') + renderValue(values[index]),
  );
  return new Html(parts.join(''));
}
