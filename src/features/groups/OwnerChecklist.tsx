import { useQuery } from '@tanstack/react-query';
import type { Group } from '@wayfellow/core/contracts/groups';
import { DAY_MS, HOUR_MS } from '@wayfellow/core/dates';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { MenuGroup, MenuLink, MenuRow } from '@/components/Menu';
import { Section } from '@/components/Section';
import { useAccount } from '@/hooks/appContext';
import { useDismissal } from '@/hooks/useDismissal';
import { useNow } from '@/hooks/useNow';
import { createTrailQuery } from '@/queries/motivation';
import { createSeasonsQuery } from '@/queries/seasons';
import { InviteFriendsLink } from './invite/InviteFriendsLink';

const MAX_GROUP_AGE_MS = 14 * DAY_MS;

/** The first steps for a new group's owner. Afterwards, a group of one keeps the link to its invite. */
export function OwnerChecklist({ group }: { group: Group }): ReactElement | null {
  const { t } = useTranslation('groups');
  const account = useAccount();
  const { id, role, memberCount, createdAt } = group;
  const { isDismissed, dismiss } = useDismissal(`checklist.${id}`);
  const isNew = useNow(HOUR_MS) - Date.parse(createdAt) < MAX_GROUP_AGE_MS;
  // From the cache alone, which the idle prefetch and the owner's own writes fill.
  const seasons = useQuery({ ...createSeasonsQuery(account, id), enabled: false }).data;
  const trailState = useQuery({ ...createTrailQuery(account, id), enabled: false }).data;
  const tasks = [
    { name: 'invite', icon: 'person-add', path: `/group/${id}/invite`, isDone: memberCount > 1 },
    { name: 'season', icon: 'trophy', path: '/season', isDone: Boolean(seasons?.length) },
    { name: 'trail', icon: 'map', path: `/group/${id}/trail`, isDone: Boolean(trailState?.trail) },
  ] as const;

  if (role !== 'owner' || !isNew || isDismissed || tasks.every(({ isDone }) => isDone)) {
    return memberCount === 1 ? (
      <MenuGroup>
        <InviteFriendsLink group={group} />
      </MenuGroup>
    ) : null;
  }

  return (
    <Section
      title={t('checklist.title')}
      accessory={
        <Button
          label={t('checklist.hide')}
          accessibilityLabel={t('checklist.hideLabel')}
          variant="plain"
          isCompact
          onPress={dismiss}
        />
      }
      index={1}
    >
      <MenuGroup>
        {tasks.map(({ name, icon, path, isDone }) =>
          isDone ? (
            <MenuRow key={name} icon="checkmark" tone="done" label={t(`checklist.${name}.done`)} />
          ) : (
            <MenuLink
              key={name}
              icon={icon}
              label={t(`checklist.${name}.label`)}
              detail={t(`checklist.${name}.detail`)}
              onPress={() => router.navigate(path)}
            />
          ),
        )}
      </MenuGroup>
    </Section>
  );
}
