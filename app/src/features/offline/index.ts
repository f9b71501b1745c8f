export * from './UnsentWorkBanner';
