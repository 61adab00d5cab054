import {
  seasonTextSchema,
  type NewSeason,
  type Season,
  type SeasonType,
} from '@wayfellow/core/contracts/seasons';
import type { NewTeam } from '@wayfellow/core/contracts/teams';
import { addDays, listDates } from '@wayfellow/core/dates';
import {
  findFreeStartDate,
  findOverlappingSeason,
  getWeekEndDate,
  MIN_SEASON_WEEKS,
} from '@wayfellow/core/seasons';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Callout, ErrorCallout } from '@/components/Callout';
import { DayPicker } from '@/components/DayPicker';
import { FormField } from '@/components/FormField';
import { MenuGroup, MenuLink, MenuRow } from '@/components/Menu';
import { Sheet } from '@/components/Sheet';
import { useLocalDate } from '@/hooks/useNow';
import { formatDate } from '@/lib/format';
import { createFormResolver } from '@/lib/formResolver';
import { formatSeasonDates } from '@/lib/seasonLabels';
import { LengthPicker } from './LengthPicker';
import { SEASON_SYMBOLS } from './seasonSymbols';
import { SeasonTypePicker } from './SeasonTypePicker';
import { getTeamsRowProps } from './teams/getTeamsRowProps';
import { TeamsSheet } from './teams/TeamsSheet';
import { useCreateSeason } from './useCreateSeason';

interface CreateSeasonSheetProps {
  groupId: string;
  seasons: readonly Season[];
  onClose(): void;
}

interface ReviewProps {
  season: NewSeason;
  creation: ReturnType<typeof useCreateSeason>;
  onEdit(): void;
  onClose(): void;
}

const DEFAULT_WEEKS = 8;
const OFFERED_DAY_COUNT = 60;

function SeasonReview({ season, creation, onEdit, onClose }: ReviewProps): ReactElement {
  const { t } = useTranslation('seasons');
  const { type, name, prize, startDate, weeks, teams } = season;
  const typeLabel = t(`types.${type}`);
  const summary = t('create.summary', {
    start: formatDate(startDate, 'long'),
    end: formatDate(getWeekEndDate(startDate, weeks), 'long'),
  });
  const startsToday = startDate === useLocalDate();

  return (
    <>
      <MenuGroup>
        <MenuRow
          {...SEASON_SYMBOLS[type]}
          label={name || typeLabel}
          detail={name ? typeLabel : undefined}
        />
        <MenuRow icon="calendar" label={t('weeks', { count: weeks })} detail={summary} />
        {teams && <MenuRow {...getTeamsRowProps(teams)} />}
        {prize ? <MenuRow icon="gift" label={t('prize', { prize })} /> : null}
      </MenuGroup>
      {startsToday && <Callout icon="flash" message={t('create.startsToday')} />}
      <ErrorCallout error={creation.error} />
      <Button
        label={t('create.submit')}
        isBusy={creation.isPending}
        onPress={() => creation.mutate(season, { onSuccess: onClose })}
      />
      <Button label={t('create.edit')} variant="plain" isCompact onPress={onEdit} />
    </>
  );
}

/** The start date changes only when the owner picks one. An overlap is explained instead. */
export function CreateSeasonSheet({
  groupId,
  seasons,
  onClose,
}: CreateSeasonSheetProps): ReactElement {
  const { t } = useTranslation(['seasons', 'common']);
  const today = useLocalDate();
  const creation = useCreateSeason(groupId);
  const form = useForm({
    resolver: createFormResolver(seasonTextSchema),
    defaultValues: { name: '', prize: '' },
  });
  const [type, setType] = useState<SeasonType>('championship');
  const [weeks, setWeeks] = useState(DEFAULT_WEEKS);
  const seasonsOfType = seasons.filter((season) => season.type === type);
  const [startDate, setStartDate] = useState(() => findFreeStartDate(seasonsOfType, today, weeks));
  const [reviewedSeason, setReviewedSeason] = useState<NewSeason | null>(null);
  const [teams, setTeams] = useState<NewTeam[]>();
  const [isEditingTeams, setIsEditingTeams] = useState(false);
  const isChampionship = type === 'championship';
  const hasChanges = form.formState.isDirty || teams !== undefined;

  if (isEditingTeams) {
    return (
      <TeamsSheet
        groupId={groupId}
        initialTeams={teams}
        isRemovable
        submitLabel={t('common:actions.done')}
        onSubmit={(newTeams) => setTeams(newTeams ?? undefined)}
        onClose={() => setIsEditingTeams(false)}
      />
    );
  }

  if (reviewedSeason) {
    return (
      <Sheet title={t('create.reviewTitle')} hasChanges={hasChanges} onClose={onClose}>
        <SeasonReview
          season={reviewedSeason}
          creation={creation}
          onEdit={() => setReviewedSeason(null)}
          onClose={onClose}
        />
      </Sheet>
    );
  }

  const firstDate = findFreeStartDate(seasonsOfType, today, MIN_SEASON_WEEKS);
  const dates = [
    ...new Set([...listDates(firstDate, addDays(firstDate, OFFERED_DAY_COUNT - 1)), startDate]),
  ].sort();
  const overlappingSeason = findOverlappingSeason(seasonsOfType, startDate, weeks);

  return (
    <Sheet title={t('create.title')} hasChanges={hasChanges} onClose={onClose}>
      <SeasonTypePicker value={type} onChange={setType} />
      <DayPicker
        label={t('create.startDate')}
        dates={dates}
        today={today}
        value={startDate}
        onChange={setStartDate}
      />
      <LengthPicker weeks={weeks} onChange={setWeeks} />
      {overlappingSeason ? (
        <Callout
          icon="alert-circle"
          tone="danger"
          message={t('create.overlap', {
            type: t(`types.${type}`),
            dates: formatSeasonDates(overlappingSeason, today),
          })}
        />
      ) : (
        <AppText variant="note" tone="textMuted">
          {formatSeasonDates({ startDate, endDate: getWeekEndDate(startDate, weeks) }, today)}
        </AppText>
      )}
      {isChampionship && (
        <MenuGroup>
          <MenuLink {...getTeamsRowProps(teams)} onPress={() => setIsEditingTeams(true)} />
        </MenuGroup>
      )}
      <FormField
        control={form.control}
        name="name"
        label={t('create.name')}
        placeholder={t('create.namePlaceholder')}
        autoCapitalize="words"
      />
      <FormField
        control={form.control}
        name="prize"
        label={t('create.prize')}
        placeholder={t('create.prizePlaceholder')}
      />
      <Button
        label={t('create.review')}
        isDisabled={overlappingSeason !== undefined}
        onPress={form.handleSubmit((text) =>
          setReviewedSeason({
            ...text,
            type,
            startDate,
            weeks,
            teams: isChampionship ? teams : undefined,
          }),
        )}
      />
    </Sheet>
  );
}
