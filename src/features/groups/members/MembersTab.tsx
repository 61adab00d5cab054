import type { Group, Member } from '@wayfellow/core/contracts/groups';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { MenuGroup } from '@/components/Menu';
import { PageBody } from '@/components/Page';
import { QueryView } from '@/components/QueryView';
import { useBlocks } from '@/features/safety/queries';
import { useAccount } from '@/lib/appContext';
import { InviteFriendsLink } from '../invite/InviteFriendsLink';
import { RegenerateInviteRow } from '../invite/RegenerateInviteRow';
import { useMembers } from '../queries';
import { MemberActionsSheet } from './MemberActionsSheet';
import { MemberRow } from './MemberRow';

export function MembersTab({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation('groups');
  const { userId: viewerId } = useAccount();
  const membersQuery = useMembers(group.id);
  const blockedUsers = useBlocks().data ?? [];
  const [selectedMember, setSelectedMember] = useState<Member | null>(null);

  function isBlocked(member: Member): boolean {
    return blockedUsers.some(({ userId }) => userId === member.userId);
  }

  return (
    <PageBody>
      {group.role === 'owner' && (
        <MenuGroup>
          <InviteFriendsLink group={group} />
          <RegenerateInviteRow groupId={group.id} />
        </MenuGroup>
      )}
      <QueryView query={membersQuery}>
        {(members) => (
          <MenuGroup>
            {members.map((member) => (
              <MemberRow key={member.userId} member={member} isBlocked={isBlocked(member)}>
                {member.userId !== viewerId && (
                  <IconButton
                    icon="ellipsis-horizontal"
                    tone="textMuted"
                    label={t('members.options', { name: member.displayName })}
                    isPlain
                    onPress={() => setSelectedMember(member)}
                  />
                )}
              </MemberRow>
            ))}
          </MenuGroup>
        )}
      </QueryView>
      {group.role === 'member' && (
        <AppText variant="note" tone="textMuted" isCentered>
          {t('invite.ownerOnlyMessage')}
        </AppText>
      )}
      {selectedMember && (
        <MemberActionsSheet
          group={group}
          member={selectedMember}
          isBlocked={isBlocked(selectedMember)}
          onClose={() => setSelectedMember(null)}
        />
      )}
    </PageBody>
  );
}
