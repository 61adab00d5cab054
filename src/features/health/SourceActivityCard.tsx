import type { SourceActivity } from '@wayfellow/core/evidence/sourceActivity';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { HeroCard } from '@/components/HeroCard';
import { Icon } from '@/components/Icon';
import { useNow } from '@/hooks/useNow';
import { formatOwnSteps, formatTimeAgo } from '@/lib/format';
import { getSourceLabel } from '@/services/healthSourceName';
import { space } from '@/theme';

/** Today's steps in the health store, and when each source last wrote any. */
export function SourceActivityCard({ activity }: { activity: SourceActivity }): ReactElement {
  const { t } = useTranslation('health');
  const now = useNow();

  return (
    <HeroCard>
      <Column accessible>
        <AppText variant="eyebrow" tone="onAccent">
          {t('sources.today')}
        </AppText>
        <AppText variant="figure" tone="onAccent">
          {formatOwnSteps(activity.todaySteps)}
        </AppText>
      </Column>
      {activity.sources.length === 0 && (
        <AppText variant="small" tone="onAccent">
          {t('sources.none')}
        </AppText>
      )}
      {activity.sources.map(({ name, todaySteps, lastStepAt }) => (
        <Row key={name} accessible gap={space.x2}>
          <Icon name={todaySteps > 0 ? 'checkmark-circle' : 'time'} tone="onAccent" />
          <Column fills>
            <AppText variant="smallStrong" tone="onAccent">
              {getSourceLabel(name)}
            </AppText>
            <AppText variant="note" tone="onAccent">
              {todaySteps > 0
                ? t('sources.sourceToday', { steps: formatOwnSteps(todaySteps) })
                : t('sources.lastSeen', { timeAgo: formatTimeAgo(lastStepAt, now) })}
            </AppText>
          </Column>
        </Row>
      ))}
    </HeroCard>
  );
}
