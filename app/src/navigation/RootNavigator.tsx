import {
  CommonActions,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { AccountProvider } from '../contexts/AccountContext';
import { CallProvider } from '../contexts/CallContext';
import { ChosenChildProvider } from '../contexts/ChosenChildContext';
import { useDestination } from '../contexts/DestinationContext';
import { PushProvider } from '../contexts/PushContext';
import { SessionProvider } from '../contexts/SessionContext';
import { useMe } from '../hooks/useMe';
import { CallBar } from '../screens/Call/CallBar';
import { CallLayer } from '../screens/Call/CallLayer';
import { OpeningScreen } from '../screens/Opening';
import type { Session } from '../services/session';
import { navigationTheme } from '../styles/navigationTheme';
import { AuthNavigator } from './AuthNavigator';
import { FamilyNavigator } from './FamilyNavigator';
import { LostFamily } from './notices/LostFamily';
import { LostWatch } from './notices/LostWatch';
import { NoticeFrame } from './notices/NoticeFrame';
import { RefusedEdit } from './notices/RefusedEdit';
import { SosBanners } from './notices/SosBanners';
import { UnsavedEdit } from './notices/UnsavedEdit';
import { SetupNavigator } from './SetupNavigator';
import type { Flow, RootStackParams } from './types';

const Stack = createNativeStackNavigator<RootStackParams>();

const FLOWS = {
  Auth: AuthNavigator,
  Setup: SetupNavigator,
  Family: FamilyNavigator,
};

/** Which flow shows follows from who is signed in. No screen navigates between flows. */
export function RootNavigator({ session }: { session: Session | null }) {
  if (!session) return <RootStack flow="Auth" />;
  return (
    <SessionProvider session={session}>
      <SignedInFlows />
    </SessionProvider>
  );
}

function SignedInFlows() {
  const { me, error, reload } = useMe();
  if (!me) return <OpeningScreen error={error} onRetry={reload} />;
  return (
    <AccountProvider me={me}>
      <ChosenChildProvider>
        <PushProvider>
          <CallProvider>
            <NoticeFrame
              notices={
                <>
                  <SosBanners />
                  <CallBar />
                  <RefusedEdit />
                  <UnsavedEdit />
                  <LostFamily />
                  <LostWatch />
                </>
              }
            >
              <CallLayer>
                <RootStack
                  flow={me.memberships.length > 0 ? 'Family' : 'Setup'}
                  families={me.memberships.map(one => one.familyId)}
                />
              </CallLayer>
            </NoticeFrame>
          </CallProvider>
        </PushProvider>
      </ChosenChildProvider>
    </AccountProvider>
  );
}

/** When `families` changes the flow starts over, so no screen of a lost family stays open. */
function RootStack({ flow, families }: { flow: Flow; families?: string[] }) {
  const container = useNavigationContainerRef<RootStackParams>();
  const [ready, setReady] = useState(false);
  const { destination, setDestination } = useDestination();

  useEffect(() => {
    if (!ready || !destination || flow === 'Auth') return;
    // `initial: false` keeps the flow's first screen underneath, to go back to.
    const nested = { ...destination, initial: false, pop: true };
    container.dispatch(CommonActions.navigate(flow, nested));
    setDestination(null);
  }, [container, ready, flow, destination, setDestination]);

  return (
    <NavigationContainer
      ref={container}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: 'fade' }}
      >
        <Stack.Screen
          name={flow}
          navigationKey={JSON.stringify(families)}
          component={FLOWS[flow]}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
