export { NotificationBell } from './NotificationBell';
export { PushPermissionNotice } from './PushPermissionNotice';
