import type { Member } from '@wayfellow/core/contracts/groups';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/Icon';
import { MenuGroup } from '@/components/Menu';
import { QueryView } from '@/components/QueryView';
import { Sheet } from '@/components/Sheet';
import { Tappable } from '@/components/Tappable';
import { useMembers } from '@/hooks/queries';
import { MemberRow } from '../members/MemberRow';
import { TransferSheet } from '../members/TransferSheet';
import type { GroupSheetProps } from './groupSheetProps';

export function NewOwnerSheet({ group, onClose }: GroupSheetProps): ReactElement {
  const { t } = useTranslation('groups');
  const membersQuery = useMembers(group.id);
  const [newOwner, setNewOwner] = useState<Member | null>(null);

  if (newOwner) return <TransferSheet groupId={group.id} member={newOwner} onClose={onClose} />;
  return (
    <Sheet title={t('settings.transferPrompt')} onClose={onClose}>
      <QueryView query={membersQuery}>
        {(members) => (
          <MenuGroup>
            {members
              .filter((member) => member.role === 'member')
              .map((member) => (
                <Tappable key={member.userId} onPress={() => setNewOwner(member)}>
                  <MemberRow member={member}>
                    <Icon name="chevron-forward" tone="textFaint" size={18} />
                  </MemberRow>
                </Tappable>
              ))}
          </MenuGroup>
        )}
      </QueryView>
    </Sheet>
  );
}
