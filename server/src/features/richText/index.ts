export { renderRichText, type RenderedRichText } from './renderRichText';
