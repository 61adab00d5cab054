import { SECOND_MS } from '@wayfellow/core/dates';
import type { LiveSession } from '@wayfellow/core/live/session';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Column } from '@/components/Flex';
import { IconTile } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { formatSteps } from '@/lib/format';
import { fixedColors, GUTTER, MIN_TOUCH_SIZE, PaletteContext, palettes, space } from '@/theme';
import { formatDuration } from './formatDuration';

interface PocketLockProps {
  session: LiveSession;
  onUnlock(): void;
}

const HOLD_DURATION_MS = SECOND_MS;
const CONFIRMATION_TIMEOUT_MS = 10 * SECOND_MS;

/**
 * A black modal that blocks touches while the screen stays on. It unlocks on a long press, on two
 * taps at opposite ends of the screen, or on a screen reader's activate action.
 */
export function PocketLock({ session, onUnlock }: PocketLockProps): ReactElement {
  const { t } = useTranslation('liveSession');
  const insets = useSafeAreaInsets();
  const [isConfirming, setIsConfirming] = useState(false);
  const padding = { paddingTop: insets.top + space.x6, paddingBottom: insets.bottom + space.x8 };

  useEffect(() => {
    if (!isConfirming) return undefined;
    const timer = setTimeout(() => setIsConfirming(false), CONFIRMATION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isConfirming]);

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('lock.title')}
      onRequestClose={() => setIsConfirming(true)}
    >
      <PaletteContext value={palettes.dark}>
        <Column fills align="center" justify="space-between" style={[styles.overlay, padding]}>
          <Column style={styles.confirmation}>
            {isConfirming && (
              <Button label={t('lock.confirm')} icon="lock-open" isCompact onPress={onUnlock} />
            )}
          </Column>
          <Column align="center" gap={space.x2}>
            <AppText variant="eyebrow" tone="textFaint">
              {t(`status.${session.status}`)}
            </AppText>
            <AppText variant="figureLarge" tone="textFaint" role="timer">
              {formatDuration(session.activeMs)}
            </AppText>
            <AppText variant="figureSmall" tone="textFaint">
              {formatSteps(Math.round(session.steps))}
            </AppText>
          </Column>
          <Tappable
            aria-label={t('lock.unlock')}
            accessibilityActions={[{ name: 'activate', label: t('lock.unlock') }]}
            onAccessibilityAction={onUnlock}
            onAccessibilityTap={onUnlock}
            delayLongPress={HOLD_DURATION_MS}
            onLongPress={onUnlock}
            onPress={() => setIsConfirming(true)}
            style={styles.unlock}
          >
            <IconTile name="lock-closed" tone="textFaint" size={64} />
            <AppText variant="note" tone="textFaint" selectable={false}>
              {t('lock.hold')}
            </AppText>
          </Tappable>
        </Column>
      </PaletteContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { backgroundColor: fixedColors.black, paddingHorizontal: GUTTER },
  confirmation: { minHeight: MIN_TOUCH_SIZE },
  unlock: { alignItems: 'center', gap: space.x2 },
});
