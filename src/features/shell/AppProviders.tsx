import '@/i18n/setUpTranslations';
import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { createQueryClient } from '@/features/offline/createQueryClient';
import { RuntimeContext, type AppRuntime } from '@/lib/appContext';
import { useAppearanceStore } from '@/store/appearanceStore';
import { usePersistedStore } from '@/store/usePersistedStore';
import { fontAssets, PaletteContext, useChosenPalette } from '@/theme';

interface AppProvidersProps {
  runtime: AppRuntime;
  children: ReactNode;
}

/** Holds the splash screen until fonts, appearance and the stored sign-in have loaded. */
export function AppProviders({ runtime, children }: AppProvidersProps): ReactElement | null {
  const { client, services } = runtime;
  const [queryClient] = useState(createQueryClient);
  const palette = useChosenPalette();
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  const isAppearanceLoaded = usePersistedStore(useAppearanceStore, services.storage, 'appearance');
  const isRestored = useStore(client.store, (state) => state.status !== 'loading');
  const isReady = (areFontsLoaded || fontError !== null) && isAppearanceLoaded && isRestored;

  useEffect(() => {
    void client.restore();
    // A launch in the background before the first unlock cannot read the keychain.
    const subscription = AppState.addEventListener('change', client.restore);
    return () => subscription.remove();
  }, [client]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <RuntimeContext value={runtime}>
      <PaletteContext value={palette}>
        <QueryClientProvider client={queryClient}>
          <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.page }}>
            <KeyboardProvider>{children}</KeyboardProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </PaletteContext>
    </RuntimeContext>
  );
}
