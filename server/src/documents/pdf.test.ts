import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { renderPdf } from './pdf';

async function renderSource(blocks) {
  const pdf = await renderPdf({ title: 'Report', letterhead: { name: 'Sunrise', subtitle: 'Pune' }, blocks });
  return pdf.toString('latin1');
}

test.each([
  ['₹1,500', 'Devanagari'],
  ['श्रद्धा', 'Devanagari'],
  ['கார்த்திக்', 'Tamil'],
  ['সৌম্য', 'Bengali'],
  ['કૃષ્ણ', 'Gujarati'],
  ['ਹਰਪ੍ਰੀਤ', 'Gurmukhi'],
  ['ಲಕ್ಷ್ಮಿ', 'Kannada'],
  ['ശ്രീജിത്ത്', 'Malayalam'],
  ['ପ୍ରିୟା', 'Oriya'],
  ['శ్రీనివాస్', 'Telugu'],
])('%s embeds the %s font', async (text, script) => {
  expect(await renderSource([{ type: 'paragraph', text }])).toContain(`+NotoSans${script}`);
});

test('English text embeds its font too', async () => {
  expect(await renderSource([{ type: 'paragraph', text: 'Balance' }])).toContain('+NotoSans-Regular');
});

test('a long table continues on a second page', async () => {
  const rows = range(40).map((index) => [String(index)]);
  expect(await renderSource([{ type: 'table', columns: [{ title: 'Row' }], rows }])).toContain('/Count 2');
});
