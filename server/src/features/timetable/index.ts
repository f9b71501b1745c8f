export * from './listClasses';
