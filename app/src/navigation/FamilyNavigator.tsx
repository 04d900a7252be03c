import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AlertsScreen } from '../screens/Alerts';
import { PairWatchScreen } from '../screens/PairWatch';
import { SosDetailScreen } from '../screens/SosDetail';
import { ZoneEditorScreen } from '../screens/ZoneEditor';
import { ZonesScreen } from '../screens/Zones';
import { TabNavigator } from './TabNavigator';
import type { FamilyStackParams } from './types';

const Stack = createNativeStackNavigator<FamilyStackParams>();

export function FamilyNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Alerts" component={AlertsScreen} />
      <Stack.Screen name="SosDetail" component={SosDetailScreen} />
      <Stack.Screen name="PairWatch" component={PairWatchScreen} />
      <Stack.Screen name="Zones" component={ZonesScreen} />
      <Stack.Screen name="ZoneEditor" component={ZoneEditorScreen} />
    </Stack.Navigator>
  );
}
