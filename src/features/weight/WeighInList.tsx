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
import { formatDate } from '@/lib/format';
import { space } from '@/theme';
import type { WeighInEntry } from './queuedWeighIns';
import { formatGrams } from './weightLabels';

interface WeighInListProps {
  /** Oldest first. */
  entries: readonly WeighInEntry[];
  today: IsoDate;
  onEdit(date: IsoDate): void;
}

const COLLAPSED_ROW_COUNT = 4;

export function WeighInList({ entries, today, onEdit }: WeighInListProps): ReactElement {
  const { t } = useTranslation('weight');
  const { units } = useUser();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleEntries = entries.slice(isExpanded ? 0 : -COLLAPSED_ROW_COUNT).reverse();

  return (
    <MenuGroup>
      {visibleEntries.map(({ date, grams, state }) => (
        <Tappable
          key={date}
          accessibilityHint={t('weighIns.edit')}
          disabled={state === 'deleting'}
          onPress={() => onEdit(date)}
        >
          <Row gap={space.x2} style={{ paddingVertical: space.x3 }}>
            <Row fills wraps gap={space.x2}>
              <AppText variant="small">
                {date === today ? t('weighIns.today') : formatDate(date, 'medium')}
              </AppText>
              {state !== 'scored' && (
                <Tag
                  label={t(`weighIns.states.${state}`)}
                  icon={state === 'unscored' ? undefined : 'time-outline'}
                  tone="textMuted"
                />
              )}
            </Row>
            <AppText variant="bodyStrong">{formatGrams(grams, units)}</AppText>
            <Icon name="chevron-forward" tone="textFaint" size={18} />
          </Row>
        </Tappable>
      ))}
      {visibleEntries.length < entries.length && (
        <Button
          label={t('weighIns.showAll', { count: entries.length })}
          variant="plain"
          tone="private"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </MenuGroup>
  );
}
