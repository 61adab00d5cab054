import type { Group, Member } from '@wayfellow/core/contracts/groups';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { MenuGroup, MenuLink } from '@/components/Menu';
import { Sheet } from '@/components/Sheet';
import { BlockSheet } from '@/features/safety/BlockSheet';
import { useSetBlocked } from '@/features/safety/queries';
import { ReportSheet } from '@/features/safety/ReportSheet';
import { showErrorToast, showToast } from '@/store/toastStore';
import { useGroupActions } from '../useGroupActions';
import { TransferSheet } from './TransferSheet';

type MemberAction = 'transfer' | 'report' | 'block' | 'remove';

interface MemberActionsSheetProps {
  group: Group;
  member: Member;
  isBlocked: boolean;
  onClose(): void;
}

/** Lists what the viewer can do about another member, then becomes the chosen action's sheet. */
export function MemberActionsSheet({
  group,
  member,
  isBlocked,
  onClose,
}: MemberActionsSheetProps): ReactElement {
  const { t } = useTranslation('groups');
  const { removeMember } = useGroupActions();
  const setBlocked = useSetBlocked();
  const [action, setAction] = useState<MemberAction | null>(null);
  const { userId, displayName: name } = member;
  const isOwner = group.role === 'owner';

  function unblockMember(): void {
    onClose();
    setBlocked(userId, false).then(
      () => showToast(t('members.unblocked', { name })),
      showErrorToast,
    );
  }

  if (action === 'transfer') {
    return <TransferSheet groupId={group.id} member={member} onClose={onClose} />;
  }
  if (action === 'report') {
    return (
      <ReportSheet groupId={group.id} targetUserId={userId} targetName={name} onClose={onClose} />
    );
  }
  if (action === 'block') {
    return <BlockSheet userId={userId} displayName={name} onClose={onClose} />;
  }
  if (action === 'remove') {
    return (
      <ConfirmSheet
        title={t('members.removeTitle', { name })}
        message={t('members.removeMessage')}
        confirmLabel={t('members.removeConfirm')}
        isDestructive
        onConfirm={async () => {
          await removeMember(group.id, userId);
          showToast(t('members.removed', { name }));
        }}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={name} onClose={onClose}>
      <MenuGroup>
        {isOwner && (
          <MenuLink
            icon="key"
            label={t('members.transfer')}
            onPress={() => setAction('transfer')}
          />
        )}
        <MenuLink icon="flag" label={t('members.report')} onPress={() => setAction('report')} />
        {isBlocked ? (
          <MenuLink icon="ban" label={t('members.unblock')} onPress={unblockMember} />
        ) : (
          <MenuLink
            icon="ban"
            tone="danger"
            label={t('members.block')}
            onPress={() => setAction('block')}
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
