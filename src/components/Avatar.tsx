import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { avatarColors, fixedColors, fontFamilies } from '@/theme';
import { ApiImage } from './ApiImage';
import { Deferred } from './Deferred';
import { Column } from './Flex';
import { useProfilePhotoUrl } from './ProfilePhotoProvider';

interface AvatarProps {
  /** A UUID; it picks the colour, so a rename keeps it. */
  id: string;
  name: string;
  size?: number;
  /** Groups are rounded squares; people are circles. */
  isSquare?: boolean;
  /** Defaults to the profile photo of the member with this `id`. */
  imageUrl?: string | null;
}

function getInitials(name: string): string {
  const words = name.match(/[\p{L}\p{N}]\S*/gu) ?? [name];
  return words
    .slice(0, 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/**
 * A photo over initials on a stable colour, which show while the photo loads or is unreachable.
 * Decorative: the name stands beside it.
 */
export function Avatar({ id, name, size = 40, isSquare, imageUrl }: AvatarProps): ReactElement {
  const profilePhotoUrl = useProfilePhotoUrl(id);
  const path = imageUrl ?? profilePhotoUrl;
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
      {path !== undefined && (
        // A list's first frame does not wait for an image view and a download in each row.
        <Deferred>
          <ApiImage
            path={path}
            alt={name}
            cachePolicy="memory-disk"
            hasPlaceholder={false}
            style={[StyleSheet.absoluteFill, { borderRadius }]}
          />
        </Deferred>
      )}
    </Column>
  );
}
