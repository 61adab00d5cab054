import type { Group } from '@wayfellow/core/contracts/groups';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ApiImage } from '@/components/ApiImage';
import { Avatar } from '@/components/Avatar';

/** The group's image over its initials, which show while the image loads or is unreachable. */
export function GroupAvatar({ group, size }: { group: Group; size: number }): ReactElement {
  return (
    <View aria-hidden style={{ borderRadius: size * 0.3, overflow: 'hidden' }}>
      <Avatar id={group.id} name={group.name} size={size} isSquare />
      {group.imageUrl !== null && (
        <ApiImage path={group.imageUrl} alt={group.name} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}
