export * from './EditedRecordView';
export * from './fields';
export * from './FormBody';
export { SubmitButton } from './SubmitButton';
export * from './useZodForm';
