import { useMutation } from '@tanstack/react-query';
import type { LiveSession } from '@wayfellow/core/live/session';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Row } from '@/components/Flex';
import { useSessionController } from '@/hooks/useLiveSession';
import { showErrorToast } from '@/store/toastStore';
import { space } from '@/theme';

export function SessionControls({ status }: Pick<LiveSession, 'status'>): ReactElement {
  const { t } = useTranslation('liveSession');
  const controller = useSessionController();
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);
  const isRunning = status === 'running';
  const statusMutation = useMutation({
    mutationFn: (action: 'pause' | 'resume') => controller[action](),
    onError: showErrorToast,
  });
  const finishMutation = useMutation({ mutationFn: controller.finish, onError: showErrorToast });
  const needsConfirmation = isRunning || status === 'paused';

  return (
    <Row gap={space.x3} wraps>
      <Button
        label={t(needsConfirmation ? 'controls.stop' : 'controls.finish')}
        icon="stop"
        variant="tinted"
        isBusy={finishMutation.isPending}
        onPress={() => (needsConfirmation ? setIsConfirmingStop(true) : finishMutation.mutate())}
        style={styles.button}
      />
      <Button
        label={t(isRunning ? 'controls.pause' : 'controls.resume')}
        icon={isRunning ? 'pause' : 'play'}
        isDisabled={status === 'finished'}
        onPress={() => statusMutation.mutate(isRunning ? 'pause' : 'resume')}
        style={styles.button}
      />
      {isConfirmingStop && (
        <ConfirmSheet
          title={t('confirmStop.title')}
          message={t('confirmStop.message')}
          confirmLabel={t('confirmStop.action')}
          onConfirm={controller.finish}
          onClose={() => setIsConfirmingStop(false)}
        />
      )}
    </Row>
  );
}

// With large text the buttons overflow one row, and wrap instead of breaking their labels.
const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '47%' } });
