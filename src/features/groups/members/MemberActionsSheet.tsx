import type { Group, Member } from '@wayfellow/core/contracts/groups';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { MenuGroup, MenuLink } from '@/components/Menu';
import { Sheet } from '@/components/Sheet';
import { useAccount } from '@/hooks/appContext';
import type { SafetyAction } from '@/lib/safetyAction';
import { removeMember } from '@/queries/groupWrites';
import { setBlocked } from '@/queries/safety';
import { showErrorToast, showToast } from '@/store/toastStore';
import { TransferSheet } from './TransferSheet';

type MemberAction = 'transfer' | 'remove';

interface MemberActionsSheetProps {
  group: Group;
  member: Member;
  isBlocked: boolean;
  onSafetyAction(action: SafetyAction): void;
  onClose(): void;
}

/** Lists what the viewer can do about another member, then becomes the chosen action's sheet. */
export function MemberActionsSheet({
  group,
  member,
  isBlocked,
  onSafetyAction,
  onClose,
}: MemberActionsSheetProps): ReactElement {
  const { t } = useTranslation('groups');
  const account = useAccount();
  const [action, setAction] = useState<MemberAction | null>(null);
  const { userId, displayName: name } = member;
  const isOwner = group.role === 'owner';

  function startSafetyAction(type: SafetyAction['type']): void {
    onClose();
    onSafetyAction({ type, userId, displayName: name });
  }

  function unblockMember(): void {
    onClose();
    setBlocked(account, userId, false).then(
      () => showToast(t('members.unblocked', { name })),
      showErrorToast,
    );
  }

  if (action === 'transfer') {
    return <TransferSheet groupId={group.id} member={member} onClose={onClose} />;
  }
  if (action === 'remove') {
    return (
      <ConfirmSheet
        title={t('members.removeTitle', { name })}
        message={t('members.removeMessage')}
        confirmLabel={t('members.removeConfirm')}
        isDestructive
        onConfirm={async () => {
          await removeMember(account, group.id, userId);
          showToast(t('members.removed', { name }));
          router.navigate(`/group/${group.id}/invite`);
        }}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={name}
      avatar={<Avatar id={member.userId} name={name} size={36} />}
      onClose={onClose}
    >
      <MenuGroup>
        {isOwner && (
          <MenuLink
            icon="key"
            label={t('members.transfer')}
            onPress={() => setAction('transfer')}
          />
        )}
        <MenuLink
          icon="flag"
          label={t('members.report')}
          onPress={() => startSafetyAction('report')}
        />
        {isBlocked ? (
          <MenuLink icon="ban" label={t('members.unblock')} onPress={unblockMember} />
        ) : (
          <MenuLink
            icon="ban"
            tone="danger"
            label={t('members.block')}
            onPress={() => startSafetyAction('block')}
          />
        )}
        {isOwner && (
          <MenuLink
            icon="person-remove"
            tone="danger"
            label={t('members.remove')}
            onPress={() => setAction('remove')}
          />
        )}
      </MenuGroup>
    </Sheet>
  );
}
