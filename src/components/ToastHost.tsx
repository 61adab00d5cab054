import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToastStore } from '@/store/toastStore';
import { GUTTER, space, usePalette } from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Panel } from './Panel';

const TOAST_DURATION_MS = 3000;
const ERROR_TOAST_DURATION_MS = 6000;

/** Shows the message from `showToast` at the top of the screen. */
export function ToastHost(): ReactElement | null {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    const durationMs = toast.isError ? ERROR_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timer = setTimeout(() => useToastStore.setState({ toast: null }), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <Panel
      role="status"
      style={[
        styles.toast,
        {
          top: insets.top + space.x3,
          backgroundColor: toast.isError ? palette.danger : palette.textPrimary,
        },
      ]}
    >
      <Icon name={toast.isError ? 'alert-circle' : 'checkmark-circle'} tone="onAccent" />
      <AppText variant="smallStrong" tone="onAccent" style={styles.message}>
        {toast.message}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});
