import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { space, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Column } from './Flex';
import { IconTile, type IconName } from './Icon';

export interface EmptyStateProps {
  icon?: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

// In a shorter window the tile would push the buttons under the tab bar.
const MIN_WINDOW_HEIGHT_FOR_TILE = 620;

export function EmptyState({
  icon,
  tone,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const hasRoomForTile = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_TILE;
  return (
    <Column
      align="center"
      justify="center"
      gap={space.x4}
      style={{ flexGrow: 1, paddingVertical: space.x6 }}
    >
      {icon && hasRoomForTile && <IconTile name={icon} tone={tone} size={88} />}
      <Column gap={space.x2} style={{ maxWidth: 320 }}>
        <AppText variant="heading" role="heading" isCentered>
          {title}
        </AppText>
        <AppText variant="small" tone="textMuted" isCentered>
          {message}
        </AppText>
      </Column>
      {children ? (
        <Column gap={space.x3} style={{ width: '100%', maxWidth: 320, marginTop: space.x2 }}>
          {children}
        </Column>
      ) : null}
    </Column>
  );
}
