import type { Season, SeasonType } from '@wayfellow/core/contracts/seasons';
import { addDays, listDates } from '@wayfellow/core/dates';
import {
  findFreeStartDate,
  getWeekEndDate,
  MAX_SEASON_WEEKS,
  MIN_SEASON_WEEKS,
} from '@wayfellow/core/seasons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ErrorCallout } from '@/components/Callout';
import { Column, Row } from '@/components/Flex';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { useServices } from '@/hooks/appContext';
import { useLocalDate } from '@/hooks/useNow';
import { formatDate } from '@/lib/format';
import { space } from '@/theme';
import { SeasonTypePicker } from './SeasonTypePicker';
import { StartDatePicker } from './StartDatePicker';
import { useCreateSeason } from './useCreateSeason';

interface CreateSeasonSheetProps {
  groupId: string;
  seasons: readonly Season[];
  onClose(): void;
}

const DEFAULT_WEEKS = 8;
const OFFERED_DAY_COUNT = 60;

function LengthPicker({
  weeks,
  onChange,
}: {
  weeks: number;
  onChange(weeks: number): void;
}): ReactElement {
  const { t } = useTranslation('seasons');
  return (
    <Row gap={space.x2}>
      <Column fills>
        <AppText variant="noteStrong" tone="textMuted">
          {t('create.length')}
        </AppText>
        <AppText variant="figureSmall" aria-live="polite">
          {t('weeks', { count: weeks })}
        </AppText>
      </Column>
      <IconButton
        icon="remove"
        label={t('create.shorter')}
        isDisabled={weeks === MIN_SEASON_WEEKS}
        onPress={() => onChange(weeks - 1)}
      />
      <IconButton
        icon="add"
        label={t('create.longer')}
        isDisabled={weeks === MAX_SEASON_WEEKS}
        onPress={() => onChange(weeks + 1)}
      />
    </Row>
  );
}

/** Offers only start dates on which the season would overlap no other of its type. */
export function CreateSeasonSheet({
  groupId,
  seasons,
  onClose,
}: CreateSeasonSheetProps): ReactElement {
  const { t } = useTranslation('seasons');
  const services = useServices();
  const today = useLocalDate();
  const creation = useCreateSeason(groupId);
  const [id] = useState(() => services.createId());
  const [type, setType] = useState<SeasonType>('championship');
  const [weeks, setWeeks] = useState(DEFAULT_WEEKS);
  const [pickedDate, setPickedDate] = useState(today);

  const seasonsOfType = seasons.filter((season) => season.type === type);
  const firstFreeDate = findFreeStartDate(seasonsOfType, today, weeks);
  const freeDates = listDates(firstFreeDate, addDays(firstFreeDate, OFFERED_DAY_COUNT - 1)).filter(
    (date) => findFreeStartDate(seasonsOfType, date, weeks) === date,
  );
  const startDate = freeDates.includes(pickedDate) ? pickedDate : firstFreeDate;

  return (
    <Sheet title={t('create.title')} onClose={onClose}>
      <SeasonTypePicker value={type} onChange={setType} />
      <StartDatePicker dates={freeDates} today={today} value={startDate} onChange={setPickedDate} />
      <LengthPicker weeks={weeks} onChange={setWeeks} />
      <AppText variant="note" tone="textMuted">
        {t('create.summary', {
          start: formatDate(startDate, 'long'),
          end: formatDate(getWeekEndDate(startDate, weeks), 'long'),
        })}
      </AppText>
      <ErrorCallout error={creation.error} />
      <Button
        label={t('create.submit')}
        isBusy={creation.isPending}
        onPress={() => creation.mutate({ id, type, startDate, weeks }, { onSuccess: onClose })}
      />
    </Sheet>
  );
}
