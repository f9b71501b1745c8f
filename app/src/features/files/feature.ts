import FolderOpen from 'lucide-react-native/icons/folder-open';
import { createLazyScreen, type AppFeature } from '../../navigation';

export const filesFeature: AppFeature = {
  staffTabs: [
    {
      name: 'Files',
      path: 'files',
      order: 40,
      permission: 'classwork.manage',
      labelKey: 'files.title',
      icon: FolderOpen,
      Component: createLazyScreen(() => import('./FilesTab')),
    },
  ],
};
