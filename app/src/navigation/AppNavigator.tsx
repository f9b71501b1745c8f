import {
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { hasPermission } from '@tuition/core/access';
import { Suspense, useMemo, useState } from 'react';
import { useTranslate } from '../i18n';
import { useAdapters } from '../ports/DeviceAdapters';
import { MembershipContext, useAccount } from '../session';
import { joinDetails, Row, Stack, useColors, useIsWideLayout } from '../ui';
import { OpenPlansContext } from '../ui/feedback';
import { FeedbackProvider } from '../ui/FeedbackProvider';
import type { AppFeature } from './AppFeature';
import { buildLinking } from './buildLinking';
import { FeaturesContext, listExtensions } from './extensions';
import { getWorkspaceIdParam, RootStack } from './RootStack';
import { STAFF_PATH, STUDY_PATH, type ScreenParamList } from './screens';
import { Sidebar } from './Sidebar';
import { STUDY_AREA, useCurrentArea } from './useCurrentArea';

export function AppNavigator({
  features,
  initialUrl,
}: {
  features: AppFeature[];
  initialUrl: string | null;
}) {
  const t = useTranslate();
  const colors = useColors();
  const isWide = useIsWideLayout();
  const { serverUrl } = useAdapters();
  const navigationRef = useNavigationContainerRef<ScreenParamList>();
  const { isLoaded, area, setArea } = useCurrentArea();
  const [openRouteNames, setOpenRouteNames] = useState<string[]>([]);
  const { memberships, students } = useAccount();
  const membership = memberships.find(({ workspaceId }) => workspaceId === area) ?? null;
  // `area` is null when a device's first screen belongs to no area, as My marks does.
  const isStudyArea = area === STUDY_AREA || (area === null && students.length > 0);

  const screens = useMemo(() => features.flatMap((feature) => feature.screens ?? []), [features]);
  const linking = useMemo(
    () => buildLinking(features, serverUrl, initialUrl),
    [features, serverUrl, initialUrl],
  );
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.ground } }),
    [colors],
  );
  const rootStack = useMemo(() => <RootStack screens={screens} area={area} />, [screens, area]);
  const openPlans = useMemo(() => {
    if (!membership || !hasPermission(membership.role, 'workspace.manage')) return null;
    return () => navigationRef.navigate('Plan', { workspaceId: membership.workspaceId });
  }, [membership, navigationRef]);

  function trackCurrentRoute() {
    const routes = navigationRef.getRootState()?.routes ?? [];
    const route = routes.at(-1);
    const path = screens.find(({ name }) => name === route?.name)?.path ?? '';
    const workspaceId = getWorkspaceIdParam(route?.params);
    if (route?.name === 'StudentTabs' || path.startsWith(STUDY_PATH)) setArea(STUDY_AREA);
    else if (workspaceId && (route?.name === 'StaffTabs' || path.startsWith(STAFF_PATH)))
      setArea(workspaceId);
    setOpenRouteNames(routes.map((entry) => getFocusedRouteNameFromRoute(entry) ?? entry.name).reverse());
  }

  if (!isLoaded) return null;
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={{
        formatter: (options) => joinDetails(options?.title as string | undefined, t('common.appName')),
      }}
      onReady={trackCurrentRoute}
      onStateChange={trackCurrentRoute}
    >
      <FeaturesContext value={features}>
        <OpenPlansContext value={openPlans}>
          <FeedbackProvider>
            <Row fills gap="none" align="stretch">
              {isWide && (membership || isStudyArea) && (
                <MembershipContext value={membership}>
                  <Sidebar
                    openRouteNames={openRouteNames}
                    dispatch={(action) => navigationRef.dispatch(action)}
                  />
                </MembershipContext>
              )}
              <Stack fills gap="none" role="main">
                {rootStack}
              </Stack>
            </Row>
            {listExtensions(features, 'backgroundComponents').map(({ name, Component }) => (
              <Suspense key={name}>
                <Component />
              </Suspense>
            ))}
          </FeedbackProvider>
        </OpenPlansContext>
      </FeaturesContext>
    </NavigationContainer>
  );
}
