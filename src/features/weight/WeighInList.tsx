import type { IsoDate } from '@wayfellow/core/dates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { MenuGroup } from '@/components/Menu';
import { Tag } from '@/components/Tag';
import { Tappable } from '@/components/Tappable';
import { useUser } from '@/hooks/appContext';
import { space } from '@/theme';
import type { WeighInEntry } from './queuedWeighIns';
import { formatEntryDate, formatGrams } from './weightLabels';

interface WeighInListProps {
  /** Oldest first. */
  entries: readonly WeighInEntry[];
  today: IsoDate;
  /** The day that "Add a missed day" opens; null hides the button. */
  missedDate: IsoDate | null;
  onEdit(date: IsoDate): void;
}

const COLLAPSED_ROW_COUNT = 4;
/** Covers the longest journey. */
const PAGE_ROW_COUNT = 90;

export function WeighInList({
  entries,
  today,
  missedDate,
  onEdit,
}: WeighInListProps): ReactElement {
  const { t } = useTranslation('weight');
  const { units } = useUser();
  const [rowCount, setRowCount] = useState(COLLAPSED_ROW_COUNT);
  const visibleEntries = entries.slice(-rowCount).reverse();
  const isLastPage = entries.length <= rowCount + PAGE_ROW_COUNT;

  return (
    <MenuGroup>
      {visibleEntries.map(({ date, grams, state, otherGrams }) => (
        <Tappable
          key={date}
          accessibilityHint={t('weighIns.edit')}
          disabled={state === 'deleting'}
          onPress={() => onEdit(date)}
        >
          <Row gap={space.x2} style={{ paddingVertical: space.x3 }}>
            <Row fills wraps gap={space.x2}>
              <AppText variant="small">{formatEntryDate(date, today)}</AppText>
              {state !== 'saved' && (
                <Tag
                  label={t(`weighIns.states.${state}`)}
                  icon={state === 'unscored' ? undefined : 'time-outline'}
                  tone="textMuted"
                />
              )}
              {otherGrams?.map((value) => (
                <Tag
                  key={value}
                  label={t('weighIns.otherValue', { weight: formatGrams(value, units) })}
                  tone="textMuted"
                />
              ))}
            </Row>
            <AppText variant="bodyStrong">{formatGrams(grams, units)}</AppText>
            <Icon name="chevron-forward" tone="textFaint" size={18} />
          </Row>
        </Tappable>
      ))}
      {visibleEntries.length < entries.length && (
        <Button
          label={
            isLastPage ? t('weighIns.showAll', { count: entries.length }) : t('weighIns.showMore')
          }
          variant="plain"
          tone="private"
          isCompact
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
      {missedDate !== null && (
        <Button
          label={t('weighIns.addMissed')}
          icon="calendar-outline"
          variant="plain"
          tone="private"
          isCompact
          onPress={() => onEdit(missedDate)}
        />
      )}
    </MenuGroup>
  );
}
