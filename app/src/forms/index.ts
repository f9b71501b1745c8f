export * from './fields';
export * from './FormBody';
export * from './FormNotices';
export * from './mergeLists';
export { SubmitButton } from './SubmitButton';
export { useAssertUnchanged } from './useAssertUnchanged';
export * from './useEditedList';
export * from './useZodForm';
