import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { avatarColors, fixedColors, fontFamilies } from '@/theme';
import { Column } from './Flex';

interface AvatarProps {
  /** A UUID; it picks the colour, so a rename keeps it. */
  id: string;
  name: string;
  size?: number;
  /** Groups are rounded squares; people are circles. */
  isSquare?: boolean;
}

function getInitials(name: string): string {
  const words = name.match(/[\p{L}\p{N}]\S*/gu) ?? [name];
  return words
    .slice(0, 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** Initials on a stable colour. Decorative: the name stands beside it. */
export function Avatar({ id, name, size = 40, isSquare }: AvatarProps): ReactElement {
  const backgroundColor = avatarColors[parseInt(id.slice(-4), 16) % avatarColors.length];
  const borderRadius = size * (isSquare ? 0.3 : 0.5);
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius, backgroundColor }}
    >
      <Text
        allowFontScaling={false}
        style={{ color: fixedColors.white, fontFamily: fontFamilies.strong, fontSize: size * 0.38 }}
      >
        {getInitials(name)}
      </Text>
    </Column>
  );
}
