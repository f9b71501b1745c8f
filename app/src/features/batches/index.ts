export * from './BatchRow';
export * from './SectionTabs';
export * from './useFormatSchedule';
export * from './ExpiredNotice';
