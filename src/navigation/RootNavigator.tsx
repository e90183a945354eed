import { DefaultTheme, type InitialState, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { DownloadEffects } from '@/components/trips/DownloadEffects';
import { SheetProvider } from '@/components/ui/SheetProvider';
import { colors } from '@/constants/theme';
import { useAuth } from '@/hooks/useAuth';
import { useOpenSession } from '@/hooks/useOpenSession';
import { DayTabs } from '@/navigation/DayTabs';
import type { RootStackParamList } from '@/navigation/types';
import { ForgotPasswordScreen } from '@/screens/auth/ForgotPasswordScreen';
import { NewPasswordScreen } from '@/screens/auth/NewPasswordScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { AboutScreen } from '@/screens/settings/AboutScreen';
import { ManageDownloadsScreen } from '@/screens/settings/ManageDownloadsScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { DaySummaryScreen } from '@/screens/summary/DaySummaryScreen';
import { ShareScreen } from '@/screens/summary/ShareScreen';
import { TripOverviewScreen } from '@/screens/trips/TripOverviewScreen';
import { TripsScreen } from '@/screens/trips/TripsScreen';

const Stack = createStackNavigator<RootStackParamList>();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.background },
};

interface RootNavigatorProps {
  /** Whether to start on the Map tab when a session is open at mount. */
  shouldOpenActiveRoute: boolean;
}

export function RootNavigator({ shouldOpenActiveRoute }: RootNavigatorProps): ReactNode {
  const { user, isExpired } = useAuth();
  const session = useOpenSession();
  const isMotionReduced = useReducedMotion();

  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      initialState={session && shouldOpenActiveRoute ? createMapState(session.dayId) : undefined}
    >
      {user && <DownloadEffects />}
      <SheetProvider>
        <Stack.Navigator
          screenOptions={{
            headerShown: false,
            cardStyle: { flex: 1 },
            animation: isMotionReduced ? 'none' : undefined,
          }}
        >
          {user && (
            // The key closes the previous account's screens when another one signs in after expiry.
            <Stack.Group navigationKey={user.id}>
              <Stack.Screen name="Trips" component={TripsScreen} />
              <Stack.Screen name="TripOverview" component={TripOverviewScreen} />
              <Stack.Screen name="Day" component={DayTabs} />
              <Stack.Screen name="DaySummary" component={DaySummaryScreen} />
              <Stack.Screen name="Share" component={ShareScreen} />
              <Stack.Screen name="Settings" component={SettingsScreen} />
              <Stack.Screen name="ManageDownloads" component={ManageDownloadsScreen} />
              <Stack.Screen name="About" component={AboutScreen} />
            </Stack.Group>
          )}
          {(!user || isExpired) && (
            <Stack.Group>
              <Stack.Screen name="SignIn" component={SignInScreen} />
              <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
              <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
            </Stack.Group>
          )}
        </Stack.Navigator>
      </SheetProvider>
    </NavigationContainer>
  );
}

function createMapState(dayId: string): InitialState {
  return { routes: [{ name: 'Trips' }, { name: 'Day', params: { dayId, screen: 'Map' } }] };
}
