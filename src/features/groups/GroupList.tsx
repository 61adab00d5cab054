import type { Group } from '@wayfellow/core/contracts/groups';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { selectGroup } from '@/client/localStores';
import { Button } from '@/components/Button';
import { Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { Panel } from '@/components/Panel';
import { Section } from '@/components/Section';
import { Tappable } from '@/components/Tappable';
import { useAccount } from '@/hooks/appContext';
import { space } from '@/theme';
import { GroupRow } from './GroupRow';

interface GroupListProps {
  groups: Group[];
  renderBadge(group: Group): ReactNode;
}

export function GroupList({ groups, renderBadge }: GroupListProps): ReactElement {
  const { t } = useTranslation('groups');
  const buttonProps = { variant: 'tinted', isCompact: true, style: styles.button } as const;
  const account = useAccount();

  function openGroup(groupId: string): void {
    selectGroup(account, groupId);
    router.navigate(`/group/${groupId}`);
  }

  return (
    <Section title={t('yourGroups')} index={1}>
      {groups.map((group) => (
        <Tappable key={group.id} onPress={() => openGroup(group.id)}>
          <Panel>
            <GroupRow group={group}>
              {renderBadge(group)}
              <Icon name="chevron-forward" tone="textFaint" size={18} />
            </GroupRow>
          </Panel>
        </Tappable>
      ))}
      <Row gap={space.x2} wraps>
        <Button
          {...buttonProps}
          icon="add"
          label={t('createAction')}
          onPress={() => router.navigate('/create-group')}
        />
        <Button
          {...buttonProps}
          icon="ticket-outline"
          label={t('joinAction')}
          onPress={() => router.navigate('/join-group')}
        />
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
