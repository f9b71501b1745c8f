export * from './transaction';
export { confirmDurability } from './confirmDurability';
