import Menu from 'lucide-react-native/icons/menu';
import { lazy } from 'react';
import { defineScreen, type AppFeature } from '../../navigation';

declare module '../../navigation/screens' {
  interface ScreenParams {
    Welcome: undefined;
  }
}

const moreTab = {
  name: 'More',
  path: 'more',
  order: 100,
  labelKey: 'account.more',
  icon: Menu,
  Component: lazy(() => import('./MoreTab')),
} as const;

export const accountFeature: AppFeature = {
  screens: [defineScreen('Welcome', 'welcome', () => import('./WelcomeScreen'))],
  staffTabs: [moreTab],
  studentTabs: [moreTab],
};
