import type {ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {SnackbarProvider} from './src/components/shared';
import {DataProvider} from './src/context/DataProvider';
import {PlatformProvider} from './src/context/PlatformContext';
import {RootNavigator} from './src/navigation/RootNavigator';
import type {Platform} from './src/platform';
import {CrashScreen} from './src/screens/startup/CrashScreen';
import {SplashScreen} from './src/screens/startup/SplashScreen';
import {AppearanceProvider} from './src/theme';

export function App({platform}: {platform: Platform}): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PlatformProvider platform={platform}>
          <AppearanceProvider storage={platform.keyValueStorage}>
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <SnackbarProvider>
                <DataProvider fallback={<SplashScreen />}>
                  <RootNavigator />
                </DataProvider>
                {platform.Overlay && <platform.Overlay />}
              </SnackbarProvider>
            </ErrorBoundary>
          </AppearanceProvider>
        </PlatformProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
