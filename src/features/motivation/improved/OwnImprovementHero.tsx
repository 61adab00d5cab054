import type { MostImproved } from '@wayfellow/core/contracts/motivation';
import { MIN_BASELINE_DAYS } from '@wayfellow/core/motivation/improvement';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { ComparisonBars } from '@/components/ComparisonBars';
import { Column } from '@/components/Flex';
import { HeroCard } from '@/components/HeroCard';
import { Meter } from '@/components/Meter';
import { useUser } from '@/hooks/appContext';
import { formatCount, formatOwnSteps } from '@/lib/format';
import { space } from '@/theme';

function HeroLayout({
  title,
  message,
  children,
}: {
  title: string;
  message?: string;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation('motivation');
  return (
    <HeroCard>
      <Column gap={space.x1}>
        <AppText variant="eyebrow" tone="onAccent">
          {t('improved.eyebrow')}
        </AppText>
        <AppText variant="title" tone="onAccent">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="small" tone="onAccent">
            {message}
          </AppText>
        )}
      </Column>
      {children}
    </HeroCard>
  );
}

/** The viewer's week against their own baseline. A fall is never put as a percentage. */
export function OwnImprovementHero({ mostImproved }: { mostImproved: MostImproved }): ReactElement {
  const { t } = useTranslation('motivation');
  const viewerId = useUser().id;
  const { baselineSteps, averageSteps, earlierDayCount } = mostImproved.viewer;

  if (baselineSteps === null) {
    const required = MIN_BASELINE_DAYS;
    return (
      <HeroLayout
        title={t('improved.buildingTitle')}
        message={t('improved.building', { required })}
      >
        <Column gap={space.x2}>
          <Meter fraction={earlierDayCount / required} tone="onAccent" />
          <AppText variant="noteStrong" tone="onAccent">
            {t('improved.buildingProgress', { count: earlierDayCount, required })}
          </AppText>
        </Column>
      </HeroLayout>
    );
  }

  const goal = t('improved.fresh', { steps: formatOwnSteps(baselineSteps) });
  if (averageSteps === null) return <HeroLayout title={t('improved.freshTitle')} message={goal} />;

  const gain = mostImproved.rows.find((row) => row.userId === viewerId);
  return (
    <HeroLayout
      title={
        gain
          ? t('improved.gainTitle', { value: formatCount(gain.gainPercent) })
          : t('improved.steadyTitle')
      }
      message={gain ? undefined : goal}
    >
      <ComparisonBars
        bars={[
          { label: t('improved.thisWeek'), value: averageSteps },
          { label: t('improved.usual'), value: baselineSteps },
        ]}
        formatValue={(steps) => t('improved.perDay', { value: formatOwnSteps(steps) })}
      />
    </HeroLayout>
  );
}
