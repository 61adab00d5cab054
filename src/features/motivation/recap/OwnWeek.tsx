import type { Recap } from '@wayfellow/core/contracts/motivation';
import { ACTIVE_DAY_STEPS } from '@wayfellow/core/motivation/awards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { FigureTile } from '@/components/FigureTile';
import { Column, Row } from '@/components/Flex';
import { GradientFill } from '@/components/GradientFill';
import { Panel } from '@/components/Panel';
import { Section } from '@/components/Section';
import { formatCount, formatDate, formatOwnSteps } from '@/lib/format';
import { space, usePalette } from '@/theme';
import { describeWeekChange } from '../summaries';

type ViewerWeek = NonNullable<Recap['viewer']>;

const BAR_HEIGHT = 88;

function DayBars({ days }: Pick<ViewerWeek, 'days'>): ReactElement {
  const { t } = useTranslation('motivation');
  const palette = usePalette();
  const maxSteps = Math.max(1, ...days.map((day) => day.steps));
  const accessibilityLabel = days
    .map(({ date, steps }) =>
      t('labelled', { label: formatDate(date, 'long'), value: formatOwnSteps(steps) }),
    )
    .join('. ');
  return (
    <Row accessible role="img" aria-label={accessibilityLabel}>
      {days.map(({ date, steps }) => (
        <Column key={date} fills align="center" gap={space.x1}>
          <View style={[styles.track, { backgroundColor: palette.fill }]}>
            <GradientFill style={[styles.bar, { height: (steps / maxSteps) * BAR_HEIGHT }]} />
          </View>
          <AppText variant="tiny" tone="textMuted">
            {formatDate(date, 'weekdayInitial')}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

export function OwnWeek({ week }: { week: ViewerWeek }): ReactElement {
  const { t } = useTranslation('motivation');
  return (
    <Section title={t('recap.ownWeek')} index={3}>
      <Panel>
        <Column>
          <AppText variant="heading">{formatOwnSteps(week.steps)}</AppText>
          <AppText variant="small" tone="textMuted">
            {describeWeekChange(week)}
          </AppText>
        </Column>
        <DayBars days={week.days} />
      </Panel>
      <Row gap={space.x3} align="stretch">
        <FigureTile icon="star" figure={formatCount(week.points)} label={t('recap.points')} />
        <FigureTile
          icon="footsteps"
          tone="distance"
          figure={t('fraction', { value: week.activeDayCount, total: week.days.length })}
          label={t('recap.daysWalked', { value: formatCount(ACTIVE_DAY_STEPS) })}
        />
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 24,
    height: BAR_HEIGHT,
    borderRadius: space.x2,
    justifyContent: 'flex-end',
    overflow: 'hidden',
  },
  bar: { borderRadius: space.x2 },
});
