export { en } from './en';
export * from './translate';
