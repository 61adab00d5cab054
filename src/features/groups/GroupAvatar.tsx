import type { Group } from '@wayfellow/core/contracts/groups';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/Avatar';

export function GroupAvatar({ group, size }: { group: Group; size: number }): ReactElement {
  return <Avatar id={group.id} name={group.name} imageUrl={group.imageUrl} size={size} isSquare />;
}
