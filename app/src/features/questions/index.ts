export * from './ImportQuestions';
export * from './OptionList';
export * from './QuestionList';
export * from './QuestionView';
