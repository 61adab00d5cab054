import { addDays, type IsoDate } from '@wayfellow/core/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Flex';
import { useLocalDate } from '@/lib/datedQuery';
import { formatDate } from '@/lib/format';
import { space, usePalette } from '@/theme';

export function Divider({
  label,
  isAccented,
}: {
  label: string;
  isAccented?: boolean;
}): ReactElement {
  const palette = usePalette();
  const lineStyle = [styles.line, { backgroundColor: isAccented ? palette.accent : palette.edge }];
  return (
    <Row gap={space.x3} style={styles.divider}>
      <View style={lineStyle} />
      <AppText variant="tiny" tone={isAccented ? 'accent' : 'inkSoft'} role="heading">
        {label}
      </AppText>
      <View style={lineStyle} />
    </Row>
  );
}

export function DayDivider({ date }: { date: IsoDate }): ReactElement {
  const { t } = useTranslation('feed');
  const today = useLocalDate();
  if (date === today) return <Divider label={t('today')} />;
  if (date === addDays(today, -1)) return <Divider label={t('yesterday')} />;
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return <Divider label={formatDate(date, isThisYear ? 'long' : 'withYear')} />;
}

const styles = StyleSheet.create({
  divider: { paddingTop: space.x4 },
  line: { flex: 1, height: StyleSheet.hairlineWidth },
});
