import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { Permission } from '@tuition/core/access';
import type { WorkspaceParams } from '@tuition/core/common';
import type { ComponentType } from 'react';
import { createLazyScreen } from './lazyComponents';

/** Every screen's name and URL parameters. Each feature adds its own in its `feature.ts`. */
export interface ScreenParams {
  /** Redirects to the user's home. */
  Start: undefined;
  /** `screen` is a tab's name and `params` are that tab's query parameters. */
  StaffTabs: WorkspaceParams & { screen?: string; params?: Record<string, string> };
  StudentTabs: { screen?: string } | undefined;
}

export type ScreenName = keyof ScreenParams;
export type ScreenParamList = { [Name in ScreenName]: ScreenParams[Name] };
export type AppNavigation = NativeStackNavigationProp<ScreenParamList>;

export interface ScreenProps<Name extends ScreenName> {
  params: ScreenParams[Name];
}

/** The prefixes of screen paths. A screen under `STAFF_PATH` can call `useWorkspace`. */
export const STAFF_PATH = 'w/:workspaceId';
export const STAFF_BATCH_PATH = `${STAFF_PATH}/batches/:batchId`;
export const STUDY_PATH = 's/:workspaceId/:studentId';
export const STUDY_BATCH_PATH = `${STUDY_PATH}/batches/:batchId`;

export interface ScreenDefinition {
  name: ScreenName;
  path: string;
  Component: ComponentType<{ params: never }>;
  /** Staff whose role lacks this permission get a refusal in place of the screen. */
  permission?: Permission;
}

/** Declares a screen whose code loads when it is first opened. Parameters outside `path` go in the query string. */
export function defineScreen<Name extends ScreenName>(
  name: Name,
  path: string,
  loadModule: () => Promise<{ default: ComponentType<ScreenProps<NoInfer<Name>>> }>,
  permission?: Permission,
): ScreenDefinition {
  return { name, path, permission, Component: createLazyScreen(loadModule) };
}

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
