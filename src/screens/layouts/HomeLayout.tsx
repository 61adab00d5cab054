import { Tabs } from 'expo-router/js-tabs';
import { useMemo, useState, type ReactElement } from 'react';
import { TabOverlayHeightContext } from '@/components/TabPage';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { HOME_TABS, TabOverlay } from './TabOverlay';

export function HomeLayout(): ReactElement {
  const [overlayHeight, setOverlayHeight] = useState(0);
  // Memoised, so that measuring the overlay does not render the navigator again.
  const tabs = useMemo(
    () => (
      <Tabs
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
        tabBar={(tabBarProps) => <TabOverlay {...tabBarProps} onHeightChange={setOverlayHeight} />}
      >
        {HOME_TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    ),
    [],
  );
  return <TabOverlayHeightContext value={overlayHeight}>{tabs}</TabOverlayHeightContext>;
}
