import type { Member } from '@wayfellow/core/contracts/groups';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Column, Row } from '@/components/Flex';
import { Tag } from '@/components/Tag';
import { useAccount } from '@/hooks/appContext';
import { formatDate, toLocalDate } from '@/lib/format';
import { space } from '@/theme';

interface MemberRowProps {
  member: Member;
  isBlocked?: boolean;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

export function MemberRow({ member, isBlocked, children }: MemberRowProps): ReactElement {
  const { t } = useTranslation('groups');
  const isViewer = useAccount().userId === member.userId;
  const name = member.displayName;
  return (
    <Row gap={space.x3} style={{ paddingVertical: space.x3 }}>
      <Avatar id={member.userId} name={name} size={44} />
      <Column fills gap={2}>
        <Row wraps style={{ columnGap: space.x2 }}>
          <AppText variant="smallStrong" numberOfLines={2} style={{ flexShrink: 1 }}>
            {isViewer ? t('members.self', { name }) : name}
          </AppText>
          {member.role === 'owner' && <Tag label={t('members.owner')} />}
          {isBlocked && <Tag label={t('members.blocked')} tone="textMuted" />}
        </Row>
        <AppText variant="note" tone="textMuted">
          {t('members.joinedOn', {
            date: formatDate(toLocalDate(member.joinedAt), 'shortWithYear'),
          })}
        </AppText>
      </Column>
      {children}
    </Row>
  );
}
