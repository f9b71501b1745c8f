export * from './answerKey';
export * from './contract';
export * from './parseKeyList';
export * from './parseQuestions';
