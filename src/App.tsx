import '@/global.css';

import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppToaster } from '@/components/ui/AppToaster';
import { useAppFonts } from '@/hooks/useAppFonts';
import { ServicesProvider, useServices } from '@/hooks/useServices';
import { useServicesStartup } from '@/hooks/useServicesStartup';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ErrorScreen } from '@/screens/ErrorScreen';
import type { AppServices } from '@/services/createAppServices';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: AppServices }): ReactNode {
  return (
    <ServicesProvider services={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <StatusBar style="dark" />
            <AppContent />
            <AppToaster />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesProvider>
  );
}

/** The services start outside the error boundary, so a render error does not stop them. */
function AppContent(): ReactNode {
  const { crashReporting } = useServices().device;
  const startup = useServicesStartup();
  const isReady = useAppFonts() && startup.status !== 'starting';
  const [shouldOpenActiveRoute, setShouldOpenActiveRoute] = useState(true);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (startup.status === 'failed') return <ErrorScreen onRetry={startup.retry} />;
  return (
    <ErrorBoundary
      onError={(error) => crashReporting.reportError(error)}
      fallbackRender={({ resetErrorBoundary }) => (
        <ErrorScreen
          onRetry={() => {
            setShouldOpenActiveRoute(true);
            resetErrorBoundary();
          }}
          onOpenTrips={() => {
            setShouldOpenActiveRoute(false);
            resetErrorBoundary();
          }}
        />
      )}
    >
      <RootNavigator shouldOpenActiveRoute={shouldOpenActiveRoute} />
    </ErrorBoundary>
  );
}
