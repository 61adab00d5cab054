import { useMutation } from '@tanstack/react-query';
import type { Group } from '@wayfellow/core/contracts/groups';
import { INVITE_LIFETIME_DAYS } from '@wayfellow/core/inviteCode';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Callout, ErrorCallout } from '@/components/Callout';
import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/components/Page';
import { GroupGuard } from '@/features/groups/GroupGuard';
import { ExtendInviteButton } from '@/features/groups/invite/ExtendInviteButton';
import { InviteDetails } from '@/features/groups/invite/InviteDetails';
import { useAccount, useServices } from '@/hooks/appContext';
import { useNow } from '@/hooks/useNow';
import { regenerateInvite } from '@/queries/groupWrites';
import { showErrorToast } from '@/store/toastStore';

function OwnerOnlyPage({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation('groups');
  return (
    <Page title={t('inviteAction')} subtitle={group.name}>
      <EmptyState
        icon="ticket"
        title={t('invite.ownerOnlyTitle')}
        message={t('invite.ownerOnlyMessage')}
      />
    </Page>
  );
}

function ExpiredInvitePage({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation('groups');
  const account = useAccount();
  const regeneration = useMutation({ mutationFn: () => regenerateInvite(account, group.id) });
  return (
    <Page title={t('inviteAction')} subtitle={group.name}>
      <EmptyState
        icon="hourglass"
        title={t('invite.expiredTitle')}
        message={t('invite.expiredMessage', { count: INVITE_LIFETIME_DAYS })}
      >
        <ErrorCallout error={regeneration.error} />
        <Button
          label={t('invite.regenerate')}
          isBusy={regeneration.isPending}
          onPress={() => regeneration.mutate()}
        />
        <ExtendInviteButton groupId={group.id} />
      </EmptyState>
    </Page>
  );
}

function InvitePage({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation('groups');
  const { sharing } = useServices();
  const isNew = useLocalSearchParams<{ isNew?: string }>().isNew === 'true';
  const now = useNow();
  const { inviteCode: code, inviteUrl: url, inviteExpiresAt: expiresAt } = group;

  if (!code || !url || !expiresAt) return <OwnerOnlyPage group={group} />;
  if (Date.parse(expiresAt) <= now) return <ExpiredInvitePage group={group} />;

  const shareText = t('invite.shareText', { name: group.name, url, code });
  const footer = (
    <>
      <Button
        label={t('invite.share')}
        icon="share-outline"
        onPress={() => sharing.shareText(shareText).catch(showErrorToast)}
      />
      {isNew && (
        <Button
          label={t('invite.openGroup')}
          variant="plain"
          isCompact
          onPress={() => router.replace(`/group/${group.id}`)}
        />
      )}
    </>
  );
  return (
    <Page
      title={t(isNew ? 'invite.newTitle' : 'inviteAction')}
      subtitle={group.name}
      footer={footer}
    >
      {group.memberCount >= group.maxMembers && (
        <Callout icon="people" message={t('invite.full')} />
      )}
      <InviteDetails groupId={group.id} code={code} url={url} expiresAt={expiresAt} />
    </Page>
  );
}

export function InviteScreen(): ReactElement {
  return <GroupGuard>{(group) => <InvitePage group={group} />}</GroupGuard>;
}
