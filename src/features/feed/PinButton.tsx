import { useMutation } from '@tanstack/react-query';
import type { Message } from '@wayfellow/core/contracts/feed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ErrorCallout } from '@/components/Callout';
import { useAccount } from '@/hooks/appContext';
import { useGroup, usePinnedMessage } from '@/hooks/queries';
import { setPinnedMessage } from '@/queries/pinnedMessage';

/** Pins or unpins a message. Renders nothing for anyone but the group's owner. */
export function PinButton({
  message,
  onDone,
}: {
  message: Message;
  onDone(): void;
}): ReactElement | null {
  const { t } = useTranslation('feed');
  const account = useAccount();
  const { id, groupId } = message;
  const isPinned = usePinnedMessage(groupId)?.id === id;
  const change = useMutation({
    mutationFn: () => setPinnedMessage(account, groupId, isPinned ? null : message),
    onSuccess: onDone,
  });
  if (useGroup(groupId)?.role !== 'owner') return null;

  return (
    <>
      <ErrorCallout error={change.error} />
      <Button
        label={t(isPinned ? 'pin.unpin' : 'pin.pin')}
        icon="pin"
        variant="tinted"
        isCompact
        isBusy={change.isPending}
        onPress={() => change.mutate()}
      />
    </>
  );
}
