import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, GUTTER, space, usePalette } from '@/theme';
import { AppText } from './AppText';
import { DiscardPrompt } from './DiscardPrompt';
import { Row } from './Flex';
import { IconButton } from './IconButton';

interface SheetProps {
  title: string;
  onClose(): void;
  /** While true, closing the sheet first asks whether to discard its input. */
  hasChanges?: boolean;
  children: ReactNode;
}

/** A bottom sheet, open while it is mounted. Mount one at a time, and show its errors inside it. */
export function Sheet({ title, onClose, hasChanges, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(160);
  useEffect(() => offset.set(withTiming(0, { duration: 220 })), [offset]);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const [isCloseRequested, setIsCloseRequested] = useState(false);
  const isConfirmingDiscard = isCloseRequested && hasChanges;
  const heading = isConfirmingDiscard ? t('discard.title') : title;

  function requestClose(): void {
    // Closing the discard prompt returns to the form.
    if (hasChanges) setIsCloseRequested(!isCloseRequested);
    else onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={heading}
      onRequestClose={requestClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={requestClose}
        style={[
          styles.backdrop,
          { backgroundColor: palette.scrim, paddingTop: insets.top + space.x6 },
        ]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={requestClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View style={[styles.sheet, { backgroundColor: palette.raisedPanel }, slideStyle]}>
          <Row gap={space.x3} style={styles.header}>
            <AppText variant="heading" role="heading" style={styles.title}>
              {heading}
            </AppText>
            <IconButton icon="close" label={t('actions.close')} onPress={requestClose} isPlain />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.x6 }]}
          >
            {isConfirmingDiscard ? (
              <DiscardPrompt onDiscard={onClose} onCancel={() => setIsCloseRequested(false)} />
            ) : (
              children
            )}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end' },
  sheet: { flexShrink: 1, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  header: { paddingLeft: GUTTER, paddingRight: space.x3, paddingTop: space.x4 },
  title: { flex: 1 },
  content: { paddingHorizontal: GUTTER, paddingTop: space.x2, gap: space.x4 },
});
