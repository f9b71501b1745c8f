export const richText = {
  formatting: 'Formatting',
  bold: 'Bold',
  italic: 'Italic',
  underline: 'Underline',
  heading: 'Heading',
  bulletedList: 'Bulleted list',
  numberedList: 'Numbered list',
  mathsHint: 'Put maths between $ signs: $x^2$, $\\frac{a}{b}$, $\\ce{H2O}$',
  scriptsHint: 'Students see x^‹2› as x², and H_‹2›O as H₂O.',
  tableHint: 'A line that starts with ¦ is a table row. Each ¦ starts a cell.',
  nestingHint:
    '» puts a list line inside the point above. Add • or 1. after it for a sub-point. Preview shows the final numbers.',
  preview: 'Preview',
  tooDeep: 'This text is nested more than {{maximum}} levels deep. Paste it as plain text.',
  tooManyBlocks: 'Use at most {{maximum}} lines. Attach longer notes as a PDF.',
  tooMuchMaths: 'This has too much maths for one item. Split it in two, or attach a PDF.',
  invalidFormula: 'This maths could not be read: {{formula}}. Correct it, or type \\$ for a dollar sign.',
};
