import type { NavigatorScreenParams } from '@react-navigation/native';

import type { MapDestination } from '@/platform/DeviceServices';

export type DayTabParamList = {
  Plan: undefined;
  Route: undefined;
  Map: { destination?: MapDestination; directionId?: string } | undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  ForgotPassword: { email: string };
  Trips: undefined;
  TripOverview: { tripId: string };
  Day: { dayId: string } & NavigatorScreenParams<DayTabParamList>;
  DaySummary: { sessionId: string };
  Share: { sessionId: string };
  Settings: undefined;
  ManageDownloads: undefined;
  About: undefined;
};
