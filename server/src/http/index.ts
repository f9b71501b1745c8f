export { accountApi, callerApi, enrolledAccountApi, publicApi, staffApi, studentApi } from './api';
export { createDownloadResponse } from './download';
export * from './rateLimit';
