import type { Group } from '@wayfellow/core/contracts/groups';
import type { Overview } from '@wayfellow/core/contracts/home';
import type { Challenge } from '@wayfellow/core/contracts/scores';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { findLatestMessage } from '@/client/feed/latestMessage';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Ring } from '@/components/Ring';
import { useAccount } from '@/hooks/appContext';
import { formatProgressPercent } from '@/lib/challengeFigures';

// The parts that Home adds to a group's row.

export function DailyRing({ challenge }: { challenge: Challenge }): ReactElement {
  const { t } = useTranslation('home');
  const { verifiedValue, target, status } = challenge;
  const tone = status === 'completed' ? 'done' : 'accent';
  return (
    <Ring
      fraction={verifiedValue / target}
      size={38}
      tone={tone}
      label={t('group.progress', { percent: formatProgressPercent(verifiedValue, target) })}
    >
      <Icon name={status === 'completed' ? 'checkmark' : 'footsteps'} tone={tone} size={16} />
    </Ring>
  );
}

export function LatestMessage({
  group,
  overview,
}: {
  group: Group;
  overview: Overview;
}): ReactElement | null {
  const { t } = useTranslation(['home', 'common']);
  const { feeds, userId } = useAccount();
  const message = findLatestMessage(useStore(feeds.getFeed(group.id).store), overview, group.id);
  if (!message) return null;

  const { authorId, authorName, body } = message;
  return (
    <AppText variant="note" tone="textMuted" numberOfLines={1}>
      {t('group.message', {
        name: authorId === userId ? t('common:you') : (authorName ?? t('common:deletedMember')),
        text:
          body === null ? t('group.foldedMessage') : body.replace(/\s+/g, ' ') || t('group.photo'),
      })}
    </AppText>
  );
}
