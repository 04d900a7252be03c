import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useIsInvited } from '../hooks/useIsInvited';
import { InvitationScreen } from '../screens/Invitation';
import { PairWatchScreen } from '../screens/PairWatch';
import { SettingsScreen } from '../screens/Settings';
import { accountScreens } from './accountScreens';
import type { SetupStackParams } from './types';

const Stack = createNativeStackNavigator<SetupStackParams>();

export function SetupNavigator() {
  // Pair watch, even underneath, would ask an invitee for the camera.
  const first = useIsInvited() ? 'Invitation' : 'PairWatch';
  return (
    <Stack.Navigator
      initialRouteName={first}
      screenOptions={{ headerShown: false }}
    >
      {accountScreens}
      <Stack.Screen name="PairWatch" component={PairWatchScreen} />
      <Stack.Screen name="Invitation" component={InvitationScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </Stack.Navigator>
  );
}
