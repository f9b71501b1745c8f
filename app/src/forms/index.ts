export * from './fields';
export * from './FormBody';
export * from './useZodForm';
