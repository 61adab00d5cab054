import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import type { AppRuntime } from '@/hooks/appContext';
import { routeContext } from '@/routeContext';
import { AppProviders } from '@/screens/layouts/AppProviders';

/** The whole app. An entry point hands it the device's services and the client built on them. */
export function Root(runtime: AppRuntime): ReactElement {
  return (
    <AppProviders runtime={runtime}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
