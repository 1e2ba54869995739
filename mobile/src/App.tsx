import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { CrashScreen } from './components/CrashScreen';
import { useConnectivitySync } from './data/useConnectivitySync';
import { useForegroundSync } from './data/useForegroundSync';
import { useIncomingLinks } from './data/useIncomingLinks';
import { UserQueryProvider } from './data/UserQueryProvider';
import { useSessionSync } from './data/useSessionSync';
import { AppNavigator } from './navigation/AppNavigator';
import type { Services } from './services/services';
import { ServicesContext } from './services/ServicesContext';
import { useSessionStore } from './store/session';
import { ConfirmationHost, ThemeContext, THEMES, ToastHost } from './ui';

/** The entry point passes in `services` and renders a safe-area provider above this component. */
export function App({ services }: { services: Services }) {
  const theme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  const { isRestored, userId } = useSessionStore();
  useConnectivitySync(services);
  useForegroundSync(services);
  useSessionSync(services);
  useIncomingLinks(services);

  return (
    <ServicesContext value={services}>
      <ThemeContext value={theme}>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
            <ErrorBoundary FallbackComponent={CrashScreen}>
              {isRestored && (
                <UserQueryProvider key={userId} userId={userId}>
                  <AppNavigator />
                </UserQueryProvider>
              )}
              <ToastHost />
              <ConfirmationHost />
            </ErrorBoundary>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </ThemeContext>
    </ServicesContext>
  );
}
