import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Column } from '@/components/Flex';
import { FrostedPanel } from '@/components/FrostedPanel';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { BannerSlot } from '@/features/ads/BannerSlot';
import { LiveSessionBar } from '@/features/liveSession/LiveSessionBar';
import { radii, getFade, getTint, space, usePalette } from '@/theme';

export const HOME_TABS = [
  { name: 'index', icon: 'people', hasBanner: true },
  { name: 'challenges', icon: 'footsteps', hasBanner: true },
  { name: 'season', icon: 'trophy', hasBanner: false },
  { name: 'profile', icon: 'person-circle', hasBanner: false },
] as const;

interface TabOverlayProps extends BottomTabBarProps {
  onHeightChange(height: number): void;
}

/** What floats over the bottom of Home: a running session, the banner and the tab bar. */
export function TabOverlay({
  state,
  navigation,
  insets,
  onHeightChange,
}: TabOverlayProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const selectedTab = HOME_TABS.find((tab) => tab.name === state.routes[state.index]?.name);

  return (
    <Column
      gap={space.x2}
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      style={[styles.overlay, { paddingBottom: Math.max(insets.bottom, space.x3) }]}
    >
      <LinearGradient colors={getFade(palette.page)} locations={[0, 0.4]} style={styles.fade} />
      <LiveSessionBar />
      {selectedTab?.hasBanner && <BannerSlot />}
      <FrostedPanel role="tablist" style={styles.tabBar}>
        {HOME_TABS.map((tab) => {
          const isSelected = tab === selectedTab;
          const tone = isSelected ? 'accent' : 'textMuted';
          return (
            <Tappable
              key={tab.name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(tab.name)}
              style={[styles.tab, isSelected && { backgroundColor: getTint(palette.accent) }]}
            >
              <Icon name={isSelected ? tab.icon : `${tab.icon}-outline`} tone={tone} size={22} />
              <AppText
                variant="tiny"
                tone={tone}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.1}
                style={styles.label}
              >
                {t(`tabs.${tab.name}`)}
              </AppText>
            </Tappable>
          );
        })}
      </FrostedPanel>
    </Column>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: space.x4,
    right: space.x4,
    bottom: 0,
    pointerEvents: 'box-none',
  },
  // Keeps scrolled text from showing through the gaps between the bars.
  fade: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -space.x4,
    right: -space.x4,
    pointerEvents: 'none',
  },
  tabBar: { height: 62, flexDirection: 'row', borderRadius: radii.capsule, padding: space.x1 },
  tab: { flex: 1, alignItems: 'center', borderRadius: radii.capsule },
  label: { fontSize: 11, letterSpacing: -0.1 },
});
