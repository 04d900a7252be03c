import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** What anyone can read, even before signing up. */
export type PublicStackParams = {
  Privacy: undefined;
  Support: undefined;
};

/** Signed out. */
export type AuthStackParams = PublicStackParams & {
  Welcome: undefined;
  SignIn: { passwordChanged: true } | undefined;
  SignUp: { email: string };
  ResetPassword: { email: string };
};

/** What any signed-in user can open, with or without a family. */
export type AccountStackParams = PublicStackParams & {
  EditName: undefined;
  EditEmail: undefined;
  EditPassword: undefined;
  Phones: undefined;
  Notifications: undefined;
  Credits: undefined;
  Export: undefined;
  DeleteAccount: undefined;
  PairWatch: { imei?: string; code?: string } | undefined;
  Invitation: { token: string } | undefined;
};

/** Signed in, with no family yet. */
export type SetupStackParams = AccountStackParams & {
  Settings: undefined;
};

export type TabParams = {
  Map: undefined;
  History: undefined;
  Chats: undefined;
  Watch: undefined;
  Settings: undefined;
};

/** Without `itemId`, the editor makes a new item. */
type WatchItemParams = { watchId: string; itemId?: string };

/** A member of a family: the tabs, and the screens that open over them. */
export type FamilyStackParams = AccountStackParams & {
  Alerts: { familyId: string };
  SosDetail: { familyId: string; alertId: string };
  Child: { watchId: string };
  Unpair: { watchId: string };
  Members: { familyId: string };
  Member: { familyId: string; userId: string };
  Invite: { familyId: string };
  Readiness: { familyId: string };
  Practice: { familyId: string };
  Activity: { familyId: string };
  /** With no watch, the Family group. */
  Thread: { familyId: string; watchId?: string | null };
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Contacts: { watchId: string };
  /** With `self`, a new contact starts linked to the user; with `userId`, to that member. */
  ContactEditor: WatchItemParams & { self?: boolean; userId?: string };
  ClassMode: { watchId: string };
  ScheduleEditor: WatchItemParams;
  DaysOffEditor: WatchItemParams;
  Alarms: { watchId: string };
  AlarmEditor: WatchItemParams;
  Arrivals: { watchId: string };
  ArrivalEditor: WatchItemParams;
  Zones: { familyId: string };
  ZoneEditor: {
    familyId: string;
    zoneId?: string;
    /** Where a new zone starts, in place of the child's position. */
    start?: { lat: number; lng: number; name?: string };
  };
};

export type RootStackParams = {
  Auth: NavigatorScreenParams<AuthStackParams> | undefined;
  Setup: NavigatorScreenParams<SetupStackParams> | undefined;
  Family: NavigatorScreenParams<FamilyStackParams> | undefined;
};
export type Flow = keyof RootStackParams;

/** A screen that something outside the app, such as a link, can open. */
export type Destination = {
  [Name in keyof FamilyStackParams]: {
    screen: Name;
    params: FamilyStackParams[Name];
  };
}[keyof FamilyStackParams];

export type AuthScreenProps<Name extends keyof AuthStackParams> =
  NativeStackScreenProps<AuthStackParams, Name>;

export type FamilyScreenProps<Name extends keyof FamilyStackParams> =
  NativeStackScreenProps<FamilyStackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types `useNavigation`
  namespace ReactNavigation {
    interface RootParamList
      extends AuthStackParams, SetupStackParams, FamilyStackParams {}
  }
}
