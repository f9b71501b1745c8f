export * from './ScheduleClashNotice';
