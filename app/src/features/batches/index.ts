export * from './BatchRow';
export * from './useFormatSchedule';
