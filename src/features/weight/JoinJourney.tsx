import type { GoalInput, Journey } from '@wayfellow/core/contracts/weight';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ErrorCallout } from '@/components/Callout';
import { DiscardGuard } from '@/components/DiscardGuard';
import { FieldError } from '@/components/FieldError';
import { Column } from '@/components/Flex';
import { HeroCard } from '@/components/HeroCard';
import { PageBody } from '@/components/Page';
import { Panel } from '@/components/Panel';
import { RadioRow } from '@/components/RadioRow';
import { Section } from '@/components/Section';
import { StandingRow } from '@/components/StandingRow';
import { useUser } from '@/hooks/appContext';
import { formatSeasonDates } from '@/lib/seasonLabels';
import { radii, space, usePalette } from '@/theme';
import { FailedWeighIns } from './FailedWeighIns';
import { GoalFields, useGoalForm } from './GoalFields';
import { MedicalDisclaimer } from './MedicalDisclaimer';
import { PrivateSection } from './PrivateSection';
import { useSetGoal } from './useSetGoal';
import { formatWeeklyLimit } from './weightLabels';

/** Asks ranked or unranked, with neither chosen, and takes the goal. */
export function JoinJourney({ journey }: { journey: Journey }): ReactElement {
  const { t } = useTranslation('weight');
  const palette = usePalette();
  const { id: userId, displayName, units } = useUser();
  const form = useGoalForm();
  const goalMutation = useSetGoal(journey.seasonId);
  const [isRanked, setIsRanked] = useState<boolean | null>(null);
  const isChoiceMissing = form.formState.isSubmitSuccessful && isRanked === null;

  function submitGoal(goal: GoalInput): void {
    if (isRanked !== null) goalMutation.mutate({ ...goal, isRanked });
  }

  return (
    <PageBody>
      <FailedWeighIns />
      <HeroCard tone="private">
        <Column gap={space.x1}>
          <AppText variant="eyebrow" tone="onAccent">
            {formatSeasonDates(journey, journey.today)}
          </AppText>
          <AppText variant="heading" tone="onAccent">
            {t('join.title')}
          </AppText>
          <AppText variant="small" tone="onAccent">
            {t('join.message')}
          </AppText>
        </Column>
      </HeroCard>
      <Section title={t('join.friendsTitle')}>
        <Panel>
          <Column role="radiogroup" aria-label={t('join.friendsTitle')} gap={space.x2}>
            <RadioRow
              tone="private"
              label={t('join.rankedLabel')}
              detail={t('join.ranked')}
              isSelected={isRanked === true}
              onSelect={() => setIsRanked(true)}
            />
            <RadioRow
              tone="private"
              label={t('join.unrankedLabel')}
              detail={t('join.unranked')}
              isSelected={isRanked === false}
              onSelect={() => setIsRanked(false)}
            />
          </Column>
          {isRanked && (
            <Column style={{ backgroundColor: palette.fill, borderRadius: radii.field }}>
              <StandingRow row={{ rank: 1, userId, displayName, points: 0 }} isViewer={false} />
            </Column>
          )}
        </Panel>
      </Section>
      <PrivateSection title={t('join.goalTitle')} index={1}>
        <Panel>
          <GoalFields form={form} journey={journey} />
        </Panel>
        <FieldError message={isChoiceMissing ? t('join.choiceMissing') : undefined} />
        <ErrorCallout error={goalMutation.error} />
        {/* Not pinned: a footer would cover the last field's error. */}
        <Button
          label={t('join.submit')}
          tone="private"
          isBusy={goalMutation.isPending}
          onPress={form.handleSubmit(submitGoal)}
        />
      </PrivateSection>
      <Section title={t('join.pointsTitle')} index={2}>
        <AppText variant="small" tone="textMuted">
          {t('rules', { limit: formatWeeklyLimit(units) })}
        </AppText>
      </Section>
      <MedicalDisclaimer />
      <DiscardGuard hasChanges={form.formState.isDirty} />
    </PageBody>
  );
}
