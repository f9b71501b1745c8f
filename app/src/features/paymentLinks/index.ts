export * from './PayButton';
export * from './PaymentLinkOutcome';
export * from './PendingReports';
export * from './usePaymentLinks';
export * from './usePaymentWrite';
