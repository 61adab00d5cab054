import { Tabs } from 'expo-router/js-tabs';
import { useState, type ReactElement } from 'react';
import { TabOverlayHeightContext } from '@/components/TabPage';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { HOME_TABS, TabOverlay } from './TabOverlay';

export function HomeLayout(): ReactElement {
  const [overlayHeight, setOverlayHeight] = useState(0);
  return (
    <TabOverlayHeightContext value={overlayHeight}>
      <Tabs
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
        tabBar={(tabBarProps) => <TabOverlay {...tabBarProps} onHeightChange={setOverlayHeight} />}
      >
        {HOME_TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </TabOverlayHeightContext>
  );
}
