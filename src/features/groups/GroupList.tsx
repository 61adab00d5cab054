import type { Group } from '@wayfellow/core/contracts/groups';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectGroup } from '@/client/localStores';
import { MenuGroup } from '@/components/Menu';
import { Section } from '@/components/Section';
import { Tappable } from '@/components/Tappable';
import { useAccount } from '@/hooks/appContext';
import { space } from '@/theme';

interface GroupListProps {
  groups: Group[];
  renderRow(group: Group): ReactElement;
}

export function GroupList({ groups, renderRow }: GroupListProps): ReactElement {
  const { t } = useTranslation('groups');
  const account = useAccount();

  function openGroup(groupId: string): void {
    selectGroup(account, groupId);
    router.navigate(`/group/${groupId}`);
  }

  return (
    <Section title={t('yourGroups')} index={3}>
      <MenuGroup>
        {groups.map((group) => (
          <Tappable
            key={group.id}
            onPress={() => openGroup(group.id)}
            style={{ paddingVertical: space.x3 }}
          >
            {renderRow(group)}
          </Tappable>
        ))}
      </MenuGroup>
    </Section>
  );
}
