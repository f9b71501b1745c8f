export * from './fields';
export * from './FormBody';
export { SubmitButton } from './SubmitButton';
export * from './useAssertUnchanged';
export * from './useEditedList';
export * from './useZodForm';
