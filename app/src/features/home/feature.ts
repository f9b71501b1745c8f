import House from 'lucide-react-native/icons/house';
import { createLazyScreen, type AppFeature } from '../../navigation';

const homeTab = { name: 'Home', path: 'home', order: 10, labelKey: 'home.title', icon: House } as const;

export const homeFeature: AppFeature = {
  staffTabs: [{ ...homeTab, Component: createLazyScreen(() => import('./TutorHomeTab')) }],
  studentTabs: [{ ...homeTab, Component: createLazyScreen(() => import('./StudentHomeTab')) }],
};
