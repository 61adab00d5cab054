import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/Flex';
import { PageFrame } from '@/components/PageFrame';
import { fontAssets, PaletteContext, useChosenPalette } from '@/theme';
import { ControlPanel } from './ControlPanel';
import { devStatusQuery } from './devStatus';
import { PhoneFrame } from './PhoneFrame';

const queryClient = new QueryClient();

function WorkbenchLayout(): ReactElement | null {
  const { data: status, isError, errorUpdateCount } = useQuery(devStatusQuery);
  const unreachableNotice = (
    <EmptyState
      icon="server"
      title="The dev server isn't answering"
      message="Start it with npm run dev. This page reconnects by itself."
    />
  );
  if (!status) return errorUpdateCount > 0 ? unreachableNotice : null;
  return (
    <Row fills align="stretch" justify="center">
      <PhoneFrame />
      {isError ? unreachableNotice : <ControlPanel status={status} />}
    </Row>
  );
}

/** The real app in a phone-sized frame, beside the controls of its simulated phone and server. */
export function Workbench(): ReactElement | null {
  const palette = useChosenPalette('system');
  const [areFontsLoaded] = useFonts({ ...fontAssets, ...Ionicons.font });
  if (!areFontsLoaded) return null;
  return (
    <SafeAreaProvider>
      <PaletteContext value={palette}>
        <QueryClientProvider client={queryClient}>
          <PageFrame>
            <WorkbenchLayout />
          </PageFrame>
        </QueryClientProvider>
      </PaletteContext>
    </SafeAreaProvider>
  );
}
