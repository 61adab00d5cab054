import type { Group } from '@wayfellow/core/contracts/groups';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { space } from '@/theme';
import { GroupAvatar } from './GroupAvatar';

interface GroupRowProps {
  group: Group;
  /** Shown at the end of the row. */
  children: ReactNode;
}

export function GroupRow({ group, children }: GroupRowProps): ReactElement {
  const { t } = useTranslation('groups');
  const members = t('memberCount', { count: group.memberCount });
  return (
    <Row gap={space.x3}>
      <GroupAvatar group={group} size={52} />
      <Column fills gap={2}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {group.name}
        </AppText>
        <AppText variant="note" tone="textMuted">
          {group.role === 'owner' ? t('ownedGroup', { members }) : members}
        </AppText>
        {group.newOwnerName ? (
          <AppText variant="note" tone="accent">
            {t(group.role === 'owner' ? 'newOwner.self' : 'newOwner.other', {
              name: group.newOwnerName,
            })}
          </AppText>
        ) : null}
      </Column>
      {children}
    </Row>
  );
}
