export { NotificationBell } from './NotificationBell';
export { PushPermissionNotice } from './PushPermissionNotice';
export { useMarkPathRead } from './useMarkPathRead';
