import type { Permission } from '@tuition/core/access';
import type { BatchParams, StudentBatchParams, StudentParams } from '@tuition/core/common';
import type { MessageKey } from '@tuition/core/i18n';
import type { ComponentType } from 'react';
import type { IconComponent } from '../ui';
import type { ScreenDefinition, ScreenName } from './screens';

export interface Extension {
  /** Extensions of one kind are shown in ascending order. */
  order: number;
  /** Hides the extension from staff whose role lacks this permission. */
  permission?: Permission;
}

export interface TabProps {
  params: Partial<Record<string, string>>;
}

export interface TabDefinition extends Extension {
  name: string;
  /** Relative to the path of the tab navigator. */
  path: string;
  labelKey: MessageKey;
  icon: IconComponent;
  Component: ComponentType<TabProps>;
}

interface SectionDefinition<Params> extends Extension {
  /** The value of the screen's `section` query parameter. */
  name: string;
  labelKey: MessageKey;
  Component: ComponentType<{ params: Params }>;
}

export interface MenuItemDefinition extends Extension {
  labelKey: MessageKey;
  icon: IconComponent;
  /** A staff item's screen receives `{ workspaceId }`. A student item's screen receives no parameters. */
  screen: ScreenName;
  /** Marks a rarely used item. More lists these in their own group, and the side bar leaves them out. */
  isAdministrative?: boolean;
}

/** The places where a feature adds to a screen that another feature owns, without importing it. */
export interface Extensions {
  staffTabs: TabDefinition;
  studentTabs: TabDefinition;
  /** Listed under More, and in the side bar. */
  staffMenuItems: MenuItemDefinition;
  studentMenuItems: MenuItemDefinition;
  batchSections: SectionDefinition<BatchParams>;
  studentBatchSections: SectionDefinition<StudentBatchParams>;
  /** The sections of the staff's page for one student. */
  studentPageSections: SectionDefinition<StudentParams>;
  /** Mounted once while a user is signed in, inside the navigation container but outside any screen. */
  backgroundComponents: Extension & { name: string; Component: ComponentType };
}

export type ExtensionLists = { [Kind in keyof Extensions]?: Extensions[Kind][] };

export interface AppFeature extends ExtensionLists {
  screens?: ScreenDefinition[];
}
