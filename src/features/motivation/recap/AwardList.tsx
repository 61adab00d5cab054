import type { Recap } from '@wayfellow/core/contracts/motivation';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import type { IconName } from '@/components/Icon';
import { useUser } from '@/hooks/appContext';
import { formatCount, formatPoints } from '@/lib/format';
import { getStandingName } from '@/lib/seasonLabels';
import { space, type Tone } from '@/theme';
import { moveViewerFirst } from '../moveViewerFirst';
import { Rosette } from '../Rosette';
import { formatNames } from '../summaries';

interface AwardStyle {
  name: keyof Recap['awards'];
  icon: IconName;
  tone: Tone;
  formatValue(value: number): string;
}

const AWARD_STYLES: readonly AwardStyle[] = [
  { name: 'winner', icon: 'trophy', tone: 'accent', formatValue: formatPoints },
  {
    name: 'mostConsistent',
    icon: 'repeat',
    tone: 'distance',
    formatValue: (count) => t('motivation:recap.activeDays', { count }),
  },
  {
    name: 'mostImproved',
    icon: 'trending-up',
    tone: 'done',
    formatValue: (percent) => t('motivation:gain', { value: formatCount(percent) }),
  },
];

/** One row per award that was given. */
export function AwardList({ awards }: Pick<Recap, 'awards'>): ReactElement[] {
  const viewerId = useUser().id;
  return AWARD_STYLES.flatMap(({ name, icon, tone, formatValue }) => {
    const award = awards[name];
    if (!award) return [];
    const title = t(`motivation:recap.awards.${name}`);
    const names = formatNames(moveViewerFirst(award.members, viewerId).map(getStandingName));
    const value = formatValue(award.value);
    return (
      <Row
        key={name}
        accessible
        role="group"
        aria-label={t('motivation:recap.award', { title, names, value })}
        gap={space.x3}
      >
        <Rosette icon={icon} tone={tone} size={44} />
        <Column fills>
          <Row justify="space-between" wraps>
            <AppText variant="note" tone="textMuted">
              {title}
            </AppText>
            <AppText variant="noteStrong" tone={tone}>
              {value}
            </AppText>
          </Row>
          <AppText variant="smallStrong">{names}</AppText>
        </Column>
      </Row>
    );
  });
}
