import Menu from 'lucide-react-native/icons/menu';
import { lazy } from 'react';
import { createLazyScreen, defineScreen, type AppFeature } from '../../navigation';
import { DELETE_ACCOUNT_PATH } from '../auth';

declare module '../../navigation/screens' {
  interface ScreenParams {
    Welcome: undefined;
    Profile: undefined;
    DeleteAccount: undefined;
  }
}

const moreTab = {
  name: 'More',
  path: 'more',
  order: 100,
  labelKey: 'account.more',
  icon: Menu,
  Component: createLazyScreen(() => import('./MoreTab')),
} as const;

export const accountFeature: AppFeature = {
  screens: [
    defineScreen('Welcome', 'welcome', () => import('./WelcomeScreen')),
    defineScreen('Profile', 'profile', () => import('./ProfileScreen')),
    defineScreen('DeleteAccount', DELETE_ACCOUNT_PATH, () => import('./DeleteAccountScreen')),
  ],
  staffTabs: [moreTab],
  studentTabs: [moreTab],
  backgroundComponents: [
    { name: 'LanguageSync', order: 90, Component: lazy(() => import('./LanguageSync')) },
  ],
};
