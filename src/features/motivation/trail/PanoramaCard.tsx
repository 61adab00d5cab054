import type { TrailKey } from '@wayfellow/core/motivation/trailCatalog';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { Panel } from '@/components/Panel';
import { Tappable } from '@/components/Tappable';
import { space } from '@/theme';
import { Panorama } from './Scenery';

interface PanoramaCardProps {
  trailKey: TrailKey;
  title: string;
  detail: string;
  onPress?(): void;
  children?: ReactNode;
}

/** A card headed by a trail's landscape. With `onPress` it is a button. */
export function PanoramaCard({
  trailKey,
  title,
  detail,
  onPress,
  children,
}: PanoramaCardProps): ReactElement {
  const card = (
    <Panel style={styles.card}>
      <Panorama trailKey={trailKey} />
      <Column gap={space.x2} style={styles.content}>
        <Row gap={space.x2}>
          <Column fills gap={2}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="small" tone="textMuted">
              {detail}
            </AppText>
          </Column>
          {onPress && <Icon name="chevron-forward" tone="textFaint" size={18} />}
        </Row>
        {children}
      </Column>
    </Panel>
  );
  return onPress ? <Tappable onPress={onPress}>{card}</Tappable> : card;
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  content: { padding: space.x4 },
});
