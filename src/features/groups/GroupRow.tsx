import type { Group } from '@wayfellow/core/contracts/groups';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { space } from '@/theme';
import { GroupAvatar } from './GroupAvatar';

interface GroupRowProps {
  group: Group;
  /** Replaces the member count, which it includes. */
  rankText?: string;
  /** The last line of text. */
  footer?: ReactNode;
  /** Shown at the end of the row. */
  children: ReactNode;
}

export function GroupRow({ group, rankText, footer, children }: GroupRowProps): ReactElement {
  const { t } = useTranslation('groups');
  const members = t('memberCount', { count: group.memberCount });
  return (
    <Row gap={space.x3}>
      <GroupAvatar group={group} size={48} />
      <Column fills gap={2}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {group.name}
        </AppText>
        {rankText === undefined ? (
          <AppText variant="note" tone="textMuted">
            {group.role === 'owner' ? t('ownedGroup', { members }) : members}
          </AppText>
        ) : (
          <AppText variant="noteStrong" tone="accent">
            {rankText}
          </AppText>
        )}
        {group.newOwnerName ? (
          <AppText variant="note" tone="accent">
            {t(group.role === 'owner' ? 'newOwner.self' : 'newOwner.other', {
              name: group.newOwnerName,
            })}
          </AppText>
        ) : null}
        {footer}
      </Column>
      {children}
    </Row>
  );
}
