import { NavigationBar } from 'expo-navigation-bar';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ToastHost } from '@/components/ToastHost';
import { useIsOnboarded } from '@/features/onboarding/useIsOnboarded';
import { usePalette } from '@/theme';

export function RootLayout(): ReactElement {
  const palette = usePalette();
  const isOnboarded = useIsOnboarded();
  const barStyle = palette.isDark ? 'light' : 'dark';
  return (
    <>
      <StatusBar style={barStyle} />
      <NavigationBar style={barStyle} />
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.page } }}
      >
        <Stack.Protected guard={isOnboarded}>
          <Stack.Screen name="(main)" />
        </Stack.Protected>
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
      </Stack>
      <ToastHost />
    </>
  );
}
