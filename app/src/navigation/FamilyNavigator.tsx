import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AlarmsScreen } from '../screens/Alarms';
import { AlarmEditorScreen } from '../screens/Alarms/AlarmEditor';
import { AlertsScreen } from '../screens/Alerts';
import { ArrivalsScreen } from '../screens/Arrivals';
import { ArrivalEditorScreen } from '../screens/Arrivals/ArrivalEditor';
import { ChildScreen } from '../screens/Child';
import { InvitationScreen } from '../screens/Invitation';
import { InviteScreen } from '../screens/Invite';
import { MemberScreen } from '../screens/Member';
import { MembersScreen } from '../screens/Members';
import { ClassModeScreen } from '../screens/ClassMode';
import { DaysOffEditorScreen } from '../screens/ClassMode/DaysOffEditor';
import { ScheduleEditorScreen } from '../screens/ClassMode/ScheduleEditor';
import { ContactsScreen } from '../screens/Contacts';
import { ContactEditorScreen } from '../screens/Contacts/ContactEditor';
import { PairWatchScreen } from '../screens/PairWatch';
import { ActivityScreen } from '../screens/Activity';
import { PracticeScreen } from '../screens/Practice';
import { ReadinessScreen } from '../screens/Readiness';
import { SosDetailScreen } from '../screens/SosDetail';
import { UnpairScreen } from '../screens/Unpair';
import { ZoneEditorScreen } from '../screens/ZoneEditor';
import { ZonesScreen } from '../screens/Zones';
import { ThreadScreen } from '../screens/Thread';
import { TabNavigator } from './TabNavigator';
import { accountScreens } from './accountScreens';
import type { FamilyStackParams } from './types';

const Stack = createNativeStackNavigator<FamilyStackParams>();

export function FamilyNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Alerts" component={AlertsScreen} />
      <Stack.Screen name="SosDetail" component={SosDetailScreen} />
      <Stack.Screen name="Child" component={ChildScreen} />
      <Stack.Screen name="Unpair" component={UnpairScreen} />
      <Stack.Screen name="Readiness" component={ReadinessScreen} />
      <Stack.Screen name="Practice" component={PracticeScreen} />
      <Stack.Screen name="Activity" component={ActivityScreen} />
      <Stack.Screen name="Members" component={MembersScreen} />
      <Stack.Screen name="Member" component={MemberScreen} />
      <Stack.Screen name="Invite" component={InviteScreen} />
      <Stack.Screen name="Invitation" component={InvitationScreen} />
      <Stack.Screen name="Thread" component={ThreadScreen} />
      {accountScreens}
      <Stack.Screen name="PairWatch" component={PairWatchScreen} />
      <Stack.Screen name="Contacts" component={ContactsScreen} />
      <Stack.Screen name="ContactEditor" component={ContactEditorScreen} />
      <Stack.Screen name="ClassMode" component={ClassModeScreen} />
      <Stack.Screen name="ScheduleEditor" component={ScheduleEditorScreen} />
      <Stack.Screen name="DaysOffEditor" component={DaysOffEditorScreen} />
      <Stack.Screen name="Alarms" component={AlarmsScreen} />
      <Stack.Screen name="AlarmEditor" component={AlarmEditorScreen} />
      <Stack.Screen name="Arrivals" component={ArrivalsScreen} />
      <Stack.Screen name="ArrivalEditor" component={ArrivalEditorScreen} />
      <Stack.Screen name="Zones" component={ZonesScreen} />
      <Stack.Screen name="ZoneEditor" component={ZoneEditorScreen} />
    </Stack.Navigator>
  );
}
