import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { RuntimeContext, useClientState, type AppRuntime } from '@/hooks/appContext';
import { createQueryClient } from '@/queries/createQueryClient';
import { fontAssets, PaletteContext, useChosenPalette } from '@/theme';
import { CrashPage, ScreenErrorBoundary } from './ScreenErrorBoundary';

interface AppProvidersProps {
  runtime: AppRuntime;
  children: ReactNode;
}

/** Starts the stored account after the first frame, which its requests and its sync would delay. */
function AccountStarter(): null {
  const { account } = useClientState();
  useEffect(() => {
    // An effect can run before its commit is drawn; a task queued from the next frame cannot.
    if (account) requestAnimationFrame(() => setTimeout(account.start));
  }, [account]);
  return null;
}

/** Holds the splash screen until the fonts and the stored sign-in have loaded, or have failed to. */
export function AppProviders({ runtime, children }: AppProvidersProps): ReactElement | null {
  const { client, services } = runtime;
  // For the sign-in screens' mutations. An account has its own client.
  const [queryClient] = useState(createQueryClient);
  const palette = useChosenPalette(useStore(client.appearance).appearance);
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  const isRestored = useStore(client.store, (state) => state.status !== 'loading');
  const [hasRestoreFailed, setHasRestoreFailed] = useState(false);
  const isReady = (areFontsLoaded || fontError !== null) && (isRestored || hasRestoreFailed);

  const restoreClient = useCallback(() => {
    client.load().catch(() => setHasRestoreFailed(true));
  }, [client]);

  useEffect(() => {
    restoreClient();
    // A launch in the background before the first unlock cannot read the keychain.
    return services.foreground.subscribe(restoreClient);
  }, [services, restoreClient]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <RuntimeContext value={runtime}>
      <PaletteContext value={palette}>
        <QueryClientProvider client={queryClient}>
          <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.page }}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>
                <AccountStarter />
                {isRestored ? (
                  <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
                ) : (
                  <CrashPage onRetry={restoreClient} />
                )}
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </PaletteContext>
    </RuntimeContext>
  );
}
