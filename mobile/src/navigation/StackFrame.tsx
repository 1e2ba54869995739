import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';

import type { StackParams } from '../routes';
import { useServices } from '../services/ServicesContext';
import { SheetHost, useTheme } from '../ui';

export const Stack = createNativeStackNavigator<StackParams>();

// A native modal presentation would cover sheets and toasts on iOS, so modals are cards that slide up.
export const MODAL_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};

interface StackFrameProps {
  /** `Stack.Screen` and `Stack.Group` elements. */
  children: ReactNode;
  /** Components without a screen of their own. They mount once navigation is ready. */
  backgroundTasks?: ReactNode;
}

/** Sheets render inside this frame, so they can use navigation and every context above it. */
export function StackFrame({ children, backgroundTasks }: StackFrameProps) {
  const { device } = useServices();
  const { colors, isDark } = useTheme();
  const [isReady, setIsReady] = useState(false);
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  function handleReady(): void {
    setIsReady(true);
    device.hideSplashScreen();
  }

  return (
    <NavigationContainer theme={theme} onReady={handleReady}>
      <SheetHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>{children}</Stack.Navigator>
        {isReady && backgroundTasks}
      </SheetHost>
    </NavigationContainer>
  );
}
