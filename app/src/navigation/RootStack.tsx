import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { MembershipGate, ScreenBoundary } from './ScreenBoundary';
import { STAFF_PATH, type ScreenDefinition, type ScreenParamList } from './screens';
import { StartScreen } from './StartScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<ScreenParamList>();
// From iOS 26 a swipe anywhere goes back by default, which would end a pen stroke on a student's page.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function getWorkspaceIdParam(params: object | undefined): string | undefined {
  return params && 'workspaceId' in params ? String(params.workspaceId) : undefined;
}

/** Identifies the record that a screen shows. When it changes, the screen is mounted anew and keeps no state. */
function getRecordKey(path: string, params: object): string {
  return JSON.stringify(Object.entries(params).filter(([name]) => path.includes(`:${name}`)));
}

function FeatureScreen({
  definition: { path, permission, Component },
  params = {},
}: {
  definition: ScreenDefinition;
  params?: object;
}) {
  const screen = (
    <ScreenBoundary key={getRecordKey(path, params)}>
      <Component params={params as never} />
    </ScreenBoundary>
  );
  return path.startsWith(STAFF_PATH) ? (
    <MembershipGate workspaceId={getWorkspaceIdParam(params)} permission={permission}>
      {screen}
    </MembershipGate>
  ) : (
    screen
  );
}

export function RootStack({ screens, area }: { screens: ScreenDefinition[]; area: string | null }) {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Start">{() => <StartScreen area={area} />}</Stack.Screen>
      <Stack.Screen name="StaffTabs">
        {({ route: { params } }) => (
          <MembershipGate key={params.workspaceId} workspaceId={params.workspaceId}>
            <TabNavigator kind="staffTabs" />
          </MembershipGate>
        )}
      </Stack.Screen>
      <Stack.Screen name="StudentTabs">{() => <TabNavigator kind="studentTabs" />}</Stack.Screen>
      {screens.map((definition) => (
        <Stack.Screen key={definition.name} name={definition.name}>
          {({ route }) => <FeatureScreen definition={definition} params={route.params} />}
        </Stack.Screen>
      ))}
    </Stack.Navigator>
  );
}
