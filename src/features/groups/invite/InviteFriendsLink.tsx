import type { Group } from '@wayfellow/core/contracts/groups';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuLink } from '@/components/Menu';

export function InviteFriendsLink({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation('groups');
  const { memberCount: count, maxMembers: max } = group;
  return (
    <MenuLink
      icon="person-add"
      label={t('inviteAction')}
      detail={count === 1 ? t('alone') : t('members.capacity', { count, max })}
      onPress={() => router.navigate(`/group/${group.id}/invite`)}
    />
  );
}
