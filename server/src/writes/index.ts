export * from './transaction';
export { confirmDurability } from './confirmDurability';

export { runSerialWrite } from './runWrite';
