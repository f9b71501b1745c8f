export { accountApi, callerApi, publicApi, staffApi, studentApi } from './api';
export { createDownloadResponse } from './download';
export * from './rateLimit';
