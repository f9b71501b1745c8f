export { RichText } from './RichText';
export { RichTextInput } from './RichTextInput';
