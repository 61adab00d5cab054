import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ImageStyle } from 'react-native';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Flex';
import { GradientFill } from '@/components/GradientFill';
import { Icon, type IconName } from '@/components/Icon';
import { radii, space, usePalette } from '@/theme';

const TIGHT_CORNER_RADIUS = 6;
const MIN_PHOTO_ASPECT_RATIO = 4 / 5;
const MAX_PHOTO_ASPECT_RATIO = 2;

type BubbleVariant = 'own' | 'other';

/** Very tall and very wide photos are cropped in the feed, and shown whole when opened. */
export function getPhotoStyle(aspectRatio: number): ImageStyle {
  return {
    width: '100%',
    aspectRatio: Math.min(MAX_PHOTO_ASPECT_RATIO, Math.max(MIN_PHOTO_ASPECT_RATIO, aspectRatio)),
  };
}

export function Bubble({
  variant,
  isPost,
  children,
}: {
  variant: BubbleVariant;
  /** A post takes the full width. */
  isPost?: boolean;
  children: ReactNode;
}): ReactElement {
  const palette = usePalette();
  if (variant === 'own') {
    return (
      <GradientFill style={[styles.bubble, styles.own, isPost && styles.post]}>
        {children}
      </GradientFill>
    );
  }
  const colors = { backgroundColor: palette.panel, borderColor: palette.border };
  return (
    <View style={[styles.bubble, styles.panel, styles.other, isPost && styles.post, colors]}>
      {children}
    </View>
  );
}

interface BubbleTextProps {
  variant: BubbleVariant;
  body: ReactNode;
  /** The time, or the state of an unsent message. */
  status: string;
  statusIcon?: IconName;
}

/** The status follows a short body on its line, and goes under a long one. */
export function BubbleText({ variant, body, status, statusIcon }: BubbleTextProps): ReactElement {
  const statusTone = variant === 'own' ? 'onAccent' : 'textFaint';
  return (
    <Row wraps align="flex-end" style={styles.text}>
      <AppText tone={variant === 'own' ? 'onAccent' : 'textPrimary'} style={styles.body}>
        {body}
      </AppText>
      <Row gap={space.x1} style={styles.status}>
        {statusIcon && <Icon name={statusIcon} tone={statusTone} size={13} />}
        <AppText variant="note" tone={statusTone}>
          {status}
        </AppText>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '100%', borderRadius: radii.bubble, overflow: 'hidden' },
  panel: { borderWidth: StyleSheet.hairlineWidth },
  own: { borderBottomRightRadius: TIGHT_CORNER_RADIUS },
  other: { borderTopLeftRadius: TIGHT_CORNER_RADIUS },
  post: { alignSelf: 'stretch' },
  text: { columnGap: space.x2, paddingHorizontal: 14, paddingVertical: 10 },
  body: { maxWidth: '100%' },
  status: { marginLeft: 'auto' },
});
