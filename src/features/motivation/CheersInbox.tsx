import { useMutation } from '@tanstack/react-query';
import { sumBy } from '@wayfellow/core/collections';
import type { ReceivedCheer } from '@wayfellow/core/contracts/cheers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Flex';
import { IconButton } from '@/components/IconButton';
import { Panel } from '@/components/Panel';
import { Rosette } from '@/components/Rosette';
import { Section } from '@/components/Section';
import { useAccount } from '@/hooks/appContext';
import { useCheers } from '@/hooks/queries';
import { useNow } from '@/hooks/useNow';
import { formatTimeAgo } from '@/lib/format';
import { formatNames } from '@/lib/memberNames';
import { dismissCheers } from '@/queries/motivation';
import { showErrorToast } from '@/store/toastStore';
import { space } from '@/theme';

/** Who sent `cheers`, where and when. The list is newest first. */
function CheerSummary({ cheers }: { cheers: readonly ReceivedCheer[] }): ReactElement {
  const { t } = useTranslation('motivation');
  const now = useNow();
  const nameBySender = new Map(cheers.map((cheer) => [cheer.senderId, cheer.displayName]));
  const nameByGroup = new Map(cheers.map((cheer) => [cheer.groupId, cheer.groupName]));
  return (
    <Column accessible fills gap={2}>
      <AppText variant="smallStrong">
        {t('cheers.received', { names: formatNames([...nameBySender.values()]) })}
      </AppText>
      <AppText variant="note" tone="textMuted">
        {t('cheers.detail', {
          count: sumBy(cheers, (cheer) => cheer.count),
          groups: formatNames([...nameByGroup.values()]),
          timeAgo: formatTimeAgo(cheers[0]?.lastSentAt ?? now, now),
        })}
      </AppText>
    </Column>
  );
}

/** Cheers that wait on the Groups tab until they are dismissed. */
export function CheersInbox(): ReactElement | null {
  const { t } = useTranslation('motivation');
  const account = useAccount();
  const [isExpanded, setIsExpanded] = useState(false);
  const cheers = useCheers().data?.received ?? [];
  const dismissal = useMutation({
    mutationFn: (upTo: string) => dismissCheers(account, upTo),
    onSuccess: () => setIsExpanded(false),
    onError: showErrorToast,
  });
  const [newestCheer] = cheers;
  if (!newestCheer) return null;

  return (
    <Section>
      <Panel>
        <Row gap={space.x3} style={{ marginRight: -space.x2 }}>
          <Rosette icon="heart" tone="accent" size={44} />
          <CheerSummary cheers={cheers} />
          <IconButton
            icon="close"
            tone="textMuted"
            label={t('cheers.dismiss')}
            isPlain
            isDisabled={dismissal.isPending}
            onPress={() => dismissal.mutate(newestCheer.lastSentAt)}
          />
        </Row>
        {cheers.length > 2 && !isExpanded && (
          <Button
            label={t('cheers.showSenders')}
            variant="tinted"
            isCompact
            onPress={() => setIsExpanded(true)}
          />
        )}
        {isExpanded &&
          cheers.map((cheer) => (
            <Row key={`${cheer.groupId} ${cheer.senderId}`} gap={space.x3}>
              <Avatar id={cheer.senderId} name={cheer.displayName} size={44} />
              <CheerSummary cheers={[cheer]} />
            </Row>
          ))}
      </Panel>
    </Section>
  );
}
