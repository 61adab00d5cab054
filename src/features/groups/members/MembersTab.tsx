import type { Group, Member } from '@wayfellow/core/contracts/groups';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { Column } from '@/components/Flex';
import { IconButton } from '@/components/IconButton';
import { MenuGroup } from '@/components/Menu';
import { QueryView } from '@/components/QueryView';
import { useAccount } from '@/hooks/appContext';
import { useBlocks, useMembers } from '@/hooks/queries';
import type { SafetyAction } from '@/lib/safetyAction';
import { GUTTER, space } from '@/theme';
import { InviteFriendsLink } from '../invite/InviteFriendsLink';
import { RegenerateInviteRow } from '../invite/RegenerateInviteRow';
import { MemberActionsSheet } from './MemberActionsSheet';
import { MemberRow } from './MemberRow';

const FIRST_SCREEN_ROW_COUNT = 8;
const BATCH_ROW_COUNT = 4;
const WINDOW_SCREEN_COUNT = 5;

interface ListRowProps {
  member: Member;
  isBlocked: boolean;
  optionsLabel: string;
  onSelect(member: Member): void;
}

const ListRow = memo(function ListRow({
  member,
  isBlocked,
  optionsLabel,
  onSelect,
}: ListRowProps): ReactElement {
  const isViewer = useAccount().userId === member.userId;
  return (
    <MemberRow member={member} isBlocked={isBlocked}>
      {!isViewer && (
        <IconButton
          icon="ellipsis-horizontal"
          tone="textMuted"
          label={optionsLabel}
          isPlain
          onPress={() => onSelect(member)}
        />
      )}
    </MemberRow>
  );
});

interface MembersTabProps {
  group: Group;
  onSafetyAction(action: SafetyAction): void;
}

export function MembersTab({ group, onSafetyAction }: MembersTabProps): ReactElement {
  const { t } = useTranslation('groups');
  const insets = useSafeAreaInsets();
  const membersQuery = useMembers(group.id);
  const blockedUsers = useBlocks().data ?? [];
  const [selectedMember, setSelectedMember] = useState<Member | null>(null);

  function isBlocked(member: Member): boolean {
    return blockedUsers.some(({ userId }) => userId === member.userId);
  }

  const inviteActions = (
    <MenuGroup>
      <InviteFriendsLink group={group} />
      <RegenerateInviteRow groupId={group.id} />
    </MenuGroup>
  );
  const inviteNote = (
    <AppText variant="note" tone="textMuted" isCentered>
      {t('invite.ownerOnlyMessage')}
    </AppText>
  );

  return (
    <Column fills>
      <QueryView query={membersQuery}>
        {(members) => (
          <FlatList
            data={members}
            keyExtractor={(member) => member.userId}
            renderItem={({ item }) => (
              <ListRow
                member={item}
                isBlocked={isBlocked(item)}
                optionsLabel={t('members.options', { name: item.displayName })}
                onSelect={setSelectedMember}
              />
            )}
            initialNumToRender={FIRST_SCREEN_ROW_COUNT}
            maxToRenderPerBatch={BATCH_ROW_COUNT}
            windowSize={WINDOW_SCREEN_COUNT}
            ListHeaderComponent={group.role === 'owner' ? inviteActions : inviteNote}
            ListHeaderComponentStyle={{ paddingVertical: space.x2 }}
            contentContainerStyle={{
              paddingHorizontal: GUTTER,
              paddingBottom: insets.bottom + space.x6,
            }}
          />
        )}
      </QueryView>
      {selectedMember && (
        <MemberActionsSheet
          group={group}
          member={selectedMember}
          isBlocked={isBlocked(selectedMember)}
          onSafetyAction={onSafetyAction}
          onClose={() => setSelectedMember(null)}
        />
      )}
    </Column>
  );
}
