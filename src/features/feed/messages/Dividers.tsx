import { addDays, type IsoDate } from '@wayfellow/core/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Flex';
import { useLocalDate } from '@/hooks/useNow';
import { formatDate } from '@/lib/format';
import { space, usePalette } from '@/theme';

export function Divider({
  dayLabel,
  isUnread,
}: {
  dayLabel?: string;
  isUnread: boolean;
}): ReactElement {
  const { t } = useTranslation('feed');
  const label = [dayLabel, isUnread && t('unreadDivider')].filter(Boolean).join(' · ');
  const palette = usePalette();
  const lineStyle = [styles.line, { backgroundColor: isUnread ? palette.accent : palette.border }];
  return (
    <Row gap={space.x3} style={styles.divider}>
      <View style={lineStyle} />
      <AppText variant="tiny" tone={isUnread ? 'accent' : 'textMuted'} role="heading">
        {label}
      </AppText>
      <View style={lineStyle} />
    </Row>
  );
}

export function DayDivider({ date, isUnread }: { date: IsoDate; isUnread: boolean }): ReactElement {
  const { t } = useTranslation('feed');
  const today = useLocalDate();
  const relativeLabels = { [today]: t('today'), [addDays(today, -1)]: t('yesterday') };
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  const dayLabel = relativeLabels[date] ?? formatDate(date, isThisYear ? 'long' : 'withYear');
  return <Divider dayLabel={dayLabel} isUnread={isUnread} />;
}

const styles = StyleSheet.create({
  divider: { paddingTop: space.x4 },
  line: { flex: 1, height: StyleSheet.hairlineWidth },
});
