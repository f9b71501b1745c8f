import * as z from 'zod';
import { createTextSchema, defineRoute, WORKSPACE_PATH, workspaceParamsSchema } from '../common';

/** HTML as a tutor's editor produces it. `$…$` is inline maths and `$$…$$` is display maths. */
export const richTextHtmlSchema = createTextSchema(0, 50_000);

const textStyleSchema = z.enum(['bold', 'italic', 'underline', 'strike', 'code', 'subscript', 'superscript']);
export type RichTextStyle = z.infer<typeof textStyleSchema>;

const textSpanSchema = z.object({
  kind: z.literal('text'),
  text: z.string(),
  styles: z.array(textStyleSchema),
  url: z.string().nullable(),
});
export type TextSpan = z.infer<typeof textSpanSchema>;

/** Sizes are in em. `depth` is the part of `height` that lies below the baseline. */
const formulaSpanSchema = z.object({
  kind: z.literal('formula'),
  tex: z.string(),
  svg: z.string(),
  width: z.number(),
  height: z.number(),
  depth: z.number(),
  isDisplay: z.boolean(),
});
export type FormulaSpan = z.infer<typeof formulaSpanSchema>;

const spanSchema = z.discriminatedUnion('kind', [textSpanSchema, formulaSpanSchema]);
export type RichTextSpan = z.infer<typeof spanSchema>;

const blockSchema = z.object({
  kind: z.enum(['paragraph', 'heading', 'quote', 'code', 'tableRow']),
  /** The number of enclosing lists. */
  indentLevel: z.number(),
  /** The bullet or number of a list item's first block. */
  marker: z.string().nullable(),
  /** A table row has one entry per cell. Every other block has one entry. */
  cells: z.array(z.array(spanSchema)),
});
export type RichTextBlock = z.infer<typeof blockSchema>;

/** Rich text as the app draws it: no HTML to parse and no TeX to typeset, so it also works offline. */
export const richTextSchema = z.array(blockSchema);

export const richTextContract = {
  preview: defineRoute('POST', `${WORKSPACE_PATH}/rich-text/preview`, {
    access: { staff: 'classwork.manage' },
    write: 'idempotent',
  })
    .input(workspaceParamsSchema.extend({ html: richTextHtmlSchema }))
    .output(richTextSchema),
};
