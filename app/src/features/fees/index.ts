export * from './overview/RevenueChart';
export * from './student/FeesOwedNotice';
