import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { EditEmailScreen } from '../screens/Account/EditEmail';
import { EditNameScreen } from '../screens/Account/EditName';
import { EditPasswordScreen } from '../screens/Account/EditPassword';
import { CreditsScreen } from '../screens/Credits';
import { DeleteAccountScreen } from '../screens/DeleteAccount';
import { ExportScreen } from '../screens/Export';
import { NotificationChoicesScreen } from '../screens/Notifications';
import { PhonesScreen } from '../screens/Phones';
import { PrivacyScreen } from '../screens/Privacy';
import { SupportScreen } from '../screens/Support';
import type { AccountStackParams } from './types';

const { Screen } = createNativeStackNavigator<AccountStackParams>();

/** Part of every flow. */
export const publicScreens = (
  <>
    <Screen name="Privacy" component={PrivacyScreen} />
    <Screen name="Support" component={SupportScreen} />
  </>
);

/** What Settings opens, with or without a family. */
export const accountScreens = (
  <>
    {publicScreens}
    <Screen name="EditName" component={EditNameScreen} />
    <Screen name="EditEmail" component={EditEmailScreen} />
    <Screen name="EditPassword" component={EditPasswordScreen} />
    <Screen name="Phones" component={PhonesScreen} />
    <Screen name="Notifications" component={NotificationChoicesScreen} />
    <Screen name="Export" component={ExportScreen} />
    <Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Screen name="Credits" component={CreditsScreen} />
  </>
);
