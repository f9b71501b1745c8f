export * from './DraftQueryView';
export * from './UnsentWorkBanner';
