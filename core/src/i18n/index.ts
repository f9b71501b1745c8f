export { en } from './en';
export * from './languages';
export * from './translate';
