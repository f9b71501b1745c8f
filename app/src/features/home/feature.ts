import House from 'lucide-react-native/icons/house';
import { lazy } from 'react';
import type { AppFeature } from '../../navigation';

const homeTab = { name: 'Home', path: 'home', order: 10, labelKey: 'home.title', icon: House } as const;

export const homeFeature: AppFeature = {
  staffTabs: [{ ...homeTab, Component: lazy(() => import('./TutorHomeTab')) }],
  studentTabs: [{ ...homeTab, Component: lazy(() => import('./StudentHomeTab')) }],
};
