export * from './contract';
export * from './fields';
export * from './receipts';
export * from './records';
export * from './statement';
export * from './validity';
