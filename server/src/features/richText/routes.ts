import { staffApi } from '../../http';
import { renderRichText } from './renderRichText';

export const richTextRoutes = {
  preview: staffApi.richText.preview.handler(
    async ({ input }) => (await renderRichText(input.html, 'html')).blocks,
  ),
};
