import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COMPACT_MAX_FONT_SCALE, GUTTER, space, usePalette } from '@/theme';
import { AppText } from './AppText';
import { Column, Row } from './Flex';
import { GradientFill } from './GradientFill';
import { IconButton } from './IconButton';

/** The gradient background, clear of the status bar. For a screen that scrolls its own list. */
export function PageFrame({ children }: { children: ReactNode }): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <GradientFill colors={palette.pageGradient} style={{ flex: 1, paddingTop: insets.top }}>
      {children}
    </GradientFill>
  );
}

/** A screen opened by a link or a notice has no history, and returns to Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** A longer title, such as a group's name, is truncated so that it stays readable. */
const MAX_SHRINKING_TITLE_LENGTH = 24;

export interface PageHeaderProps {
  title: string;
  subtitle?: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  onBack?(): void;
}

export function PageHeader({
  title,
  subtitle,
  actions,
  onBack = goBack,
}: PageHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap={space.x2} style={styles.header}>
      <IconButton icon="chevron-back" label={t('actions.back')} onPress={onBack} />
      <Column fills style={styles.titles}>
        <AppText
          variant="subheading"
          role="heading"
          numberOfLines={1}
          adjustsFontSizeToFit={title.length <= MAX_SHRINKING_TITLE_LENGTH}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            variant="note"
            tone="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        )}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingVertical: space.x3 },
  titles: { marginLeft: space.x1 },
});
