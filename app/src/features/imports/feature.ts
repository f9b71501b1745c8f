import type { WorkspaceParams } from '@tuition/core/common';
import FileUp from 'lucide-react-native/icons/file-up';
import { defineScreen, STAFF_PATH, type AppFeature } from '../../navigation';

declare module '../../navigation/screens' {
  interface ScreenParams {
    /** `batchId` is the batch of the rows that name none. */
    Import: WorkspaceParams & { batchId?: string };
  }
}

export const importsFeature: AppFeature = {
  screens: [
    defineScreen('Import', `${STAFF_PATH}/import`, () => import('./ImportScreen'), 'students.manage'),
  ],
  staffMenuItems: [
    {
      order: 70,
      labelKey: 'imports.title',
      icon: FileUp,
      screen: 'Import',
      permission: 'students.manage',
      isAdministrative: true,
    },
  ],
};
