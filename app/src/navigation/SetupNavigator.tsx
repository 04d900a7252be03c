import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { PairWatchScreen } from '../screens/PairWatch';
import { SettingsScreen } from '../screens/Settings';
import type { SetupStackParams } from './types';

const Stack = createNativeStackNavigator<SetupStackParams>();

export function SetupNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="PairWatch" component={PairWatchScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </Stack.Navigator>
  );
}
