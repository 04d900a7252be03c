import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { PairWatchScreen } from '../screens/PairWatch';
import { ZoneEditorScreen } from '../screens/ZoneEditor';
import { ZonesScreen } from '../screens/Zones';
import { TabNavigator } from './TabNavigator';
import type { FamilyStackParams } from './types';

const Stack = createNativeStackNavigator<FamilyStackParams>();

export function FamilyNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="PairWatch" component={PairWatchScreen} />
      <Stack.Screen name="Zones" component={ZonesScreen} />
      <Stack.Screen name="ZoneEditor" component={ZoneEditorScreen} />
    </Stack.Navigator>
  );
}
