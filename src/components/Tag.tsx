import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii, getTint, space, usePalette, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';

interface TagProps {
  label: string;
  icon?: IconName;
  tone?: Tone | 'onAccent';
}

/** A small status capsule. On a gradient it is outlined, since a fill would lower the contrast. */
export function Tag({ label, icon, tone = 'accent' }: TagProps): ReactElement {
  const palette = usePalette();
  const colors =
    tone === 'onAccent'
      ? { borderWidth: 1, borderColor: palette.onAccent }
      : { backgroundColor: getTint(palette[tone]) };
  return (
    <Row gap={space.x1} style={[styles.tag, colors]}>
      {icon && <Icon name={icon} tone={tone} size={13} />}
      <AppText variant="tiny" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  tag: {
    maxWidth: '100%',
    borderRadius: radii.capsule,
    paddingHorizontal: 10,
    paddingVertical: space.x1,
  },
});
