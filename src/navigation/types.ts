import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';

import type { MapDestination } from '@/platform/DeviceServices';

export type DayTabParamList = {
  Plan: undefined;
  Route: undefined;
  Map: { destination?: MapDestination; directionId?: string } | undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  ForgotPassword: { email: string };
  NewPassword: { email: string };
  Trips: undefined;
  TripOverview: { tripId: string };
  Day: { dayId: string } & NavigatorScreenParams<DayTabParamList>;
  DaySummary: { sessionId: string };
  Share: { sessionId: string };
  Settings: undefined;
  ManageDownloads: undefined;
  About: undefined;
};

export type RootNavigation = StackNavigationProp<RootStackParamList>;

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;
