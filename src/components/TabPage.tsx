import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, GUTTER, space, usePalette } from '@/theme';
import { AppText } from './AppText';
import { Column, Row } from './Flex';
import { PageFrame } from './PageFrame';

/** The height of all that floats over a tab's bottom edge: tab bar, banner and session bar. */
export const TabOverlayHeightContext = createContext(0);

const SCROLL_THROTTLE_MS = 100;

interface TabPageProps {
  /** A greeting or date above the title. */
  overline: string;
  title: string;
  actions?: ReactNode;
  onRefresh?(): Promise<unknown>;
  onScroll?(offset: number): void;
  children: ReactNode;
}

/** One of Home's four tabs. */
export function TabPage({
  overline,
  title,
  actions,
  onRefresh,
  onScroll,
  children,
}: TabPageProps): ReactElement {
  const palette = usePalette();
  const overlayHeight = use(TabOverlayHeightContext);
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return (
    <PageFrame>
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: overlayHeight + space.x6 }]}
        onScroll={onScroll && (({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y))}
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        refreshControl={
          onRefresh && (
            <RefreshControl
              refreshing={isRefreshing}
              onRefresh={startRefresh}
              tintColor={palette.accent}
              colors={[palette.accent]}
            />
          )
        }
      >
        <Row gap={space.x2} align="flex-end">
          <Column fills>
            <AppText
              variant="smallStrong"
              tone="textMuted"
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {overline}
            </AppText>
            <AppText variant="display" role="heading" numberOfLines={1} adjustsFontSizeToFit>
              {title}
            </AppText>
          </Column>
          {actions}
        </Row>
        {children}
      </ScrollView>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingTop: space.x3, gap: space.x4 },
});
