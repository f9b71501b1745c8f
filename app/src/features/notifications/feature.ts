import Bell from 'lucide-react-native/icons/bell';
import { lazy } from 'react';
import { defineScreen, type AppFeature } from '../../navigation';

declare module '../../navigation/screens' {
  interface ScreenParams {
    Notifications: undefined;
    NotificationSettings: undefined;
  }
}

const menuItem = { order: 85, labelKey: 'notifications.title', icon: Bell, screen: 'Notifications' } as const;

export const notificationsFeature: AppFeature = {
  screens: [
    defineScreen('Notifications', 'notifications', () => import('./NotificationsScreen')),
    defineScreen(
      'NotificationSettings',
      'notifications/settings',
      () => import('./NotificationSettingsScreen'),
    ),
  ],
  studentMenuItems: [menuItem],
  backgroundComponents: [
    { name: 'notifications', order: 10, Component: lazy(() => import('./NotificationListener')) },
  ],
};
