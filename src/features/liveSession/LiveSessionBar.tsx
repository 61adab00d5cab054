import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Column } from '@/components/Flex';
import { GradientFill } from '@/components/GradientFill';
import { Icon, type IconName } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { useLiveSessionState, useQueuedWalks } from '@/hooks/useLiveSession';
import { formatSteps } from '@/lib/format';
import { radii, space } from '@/theme';
import { formatDuration } from './formatDuration';

interface BarProps {
  icon: IconName;
  title: string;
  detail: string;
  figure?: string;
}

function Bar({ icon, title, detail, figure }: BarProps): ReactElement {
  const { t } = useTranslation('liveSession');
  return (
    <Tappable
      aria-label={t('bar.open', { title, detail })}
      onPress={() => router.navigate('/live-session')}
    >
      <GradientFill style={styles.bar}>
        <Icon name={icon} tone="onAccent" size={24} />
        <Column fills>
          <AppText variant="smallStrong" tone="onAccent" maxFontSizeMultiplier={1.3}>
            {title}
          </AppText>
          <AppText variant="note" tone="onAccent" maxFontSizeMultiplier={1.3}>
            {detail}
          </AppText>
        </Column>
        {figure === undefined ? (
          <Icon name="chevron-forward" tone="onAccent" size={18} />
        ) : (
          <AppText variant="figureSmall" tone="onAccent" maxFontSizeMultiplier={1.3}>
            {figure}
          </AppText>
        )}
      </GradientFill>
    </Tappable>
  );
}

/** Shows a session in progress, or a walk that the server rejected, above the tab bar. */
export function LiveSessionBar(): ReactElement | null {
  const { t } = useTranslation('liveSession');
  const session = useLiveSessionState((state) => state.session);
  const hasFailedWalk = useQueuedWalks().some((write) => write.failure);

  if (session) {
    return (
      <Bar
        icon={session.status === 'running' ? 'walk' : 'pause-circle'}
        title={t(`bar.${session.status}`)}
        detail={formatSteps(Math.round(session.steps))}
        figure={session.status === 'interrupted' ? undefined : formatDuration(session.activeMs)}
      />
    );
  }
  return hasFailedWalk ? (
    <Bar icon="alert-circle" title={t('bar.failed')} detail={t('bar.failedDetail')} />
  ) : null;
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.x2,
    borderRadius: radii.panel,
    paddingHorizontal: space.x4,
    paddingVertical: space.x2,
  },
});
