export * from './attachFiles';
