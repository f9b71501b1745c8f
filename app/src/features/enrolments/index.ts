export * from './EnrolmentStatusBadge';
