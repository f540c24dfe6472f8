import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import type {ReactElement, ReactNode} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import type {AppServices} from '@/shared/services/AppServices';
import {ToastHost} from '@/shared/ui/ToastHost';
import type {AppLifecycle} from '../appLifecycle';
import {ErrorBoundary} from './ErrorBoundary';
import {LocaleProvider} from './LocaleProvider';
import {ServicesProvider} from './ServicesProvider';
import {ThemedNavigationContainer, ThemeProvider} from './ThemeProvider';

/** Without initial metrics, SafeAreaProvider renders nothing until its first layout. */
const ZERO_METRICS = {
  frame: {x: 0, y: 0, width: 0, height: 0},
  insets: {top: 0, right: 0, bottom: 0, left: 0},
};

export function AppProviders({
  services,
  lifecycle,
  children,
}: {
  services: AppServices;
  lifecycle: AppLifecycle;
  children: ReactNode;
}): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics ?? ZERO_METRICS}>
        <ServicesProvider services={services} lifecycle={lifecycle}>
          <LocaleProvider>
            <ThemeProvider>
              <ErrorBoundary services={services}>
                <ThemedNavigationContainer>
                  <BottomSheetModalProvider>
                    {children}
                  </BottomSheetModalProvider>
                </ThemedNavigationContainer>
                <ToastHost />
              </ErrorBoundary>
            </ThemeProvider>
          </LocaleProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
