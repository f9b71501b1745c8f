export { questionCollection, type QuestionDocument } from './store';
