import type { LinkingOptions } from '@react-navigation/native';
import type { AppFeature, TabDefinition } from './AppFeature';
import { listExtensions } from './extensions';
import { STAFF_PATH, type ScreenParamList } from './screens';

const APP_URL_SCHEME = 'tuition://';

function buildTabPaths(tabs: TabDefinition[]): Record<string, string> {
  return Object.fromEntries(tabs.map((tab) => [tab.name, tab.path]));
}

export function buildLinking(
  features: AppFeature[],
  serverUrl: string,
  initialUrl: string | null,
): LinkingOptions<ScreenParamList> {
  const screens: Record<string, unknown> = {
    Start: '',
    StaffTabs: { path: STAFF_PATH, screens: buildTabPaths(listExtensions(features, 'staffTabs')) },
    StudentTabs: { path: 'study', screens: buildTabPaths(listExtensions(features, 'studentTabs')) },
    ...Object.fromEntries(
      features.flatMap((feature) => feature.screens ?? []).map(({ name, path }) => [name, path]),
    ),
  };
  return {
    prefixes: [serverUrl, APP_URL_SCHEME],
    // Phones only. A browser still has the link in its address bar after sign-in.
    getInitialURL: () => initialUrl,
    // Start lies below a linked screen, so that going back from it leads home.
    config: { initialRouteName: 'Start', screens },
  };
}
