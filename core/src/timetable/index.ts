export * from './clashes';
export * from './classPlans';
export * from './contract';
export * from './dateRanges';
