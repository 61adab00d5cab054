import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { GUTTER, radii, space, usePalette } from '@/theme';
import { AppText } from '../AppText';
import { DiscardPrompt } from '../DiscardPrompt';
import { Row } from '../Flex';
import { IconButton } from '../IconButton';
import { SheetBody } from './SheetBody';

export interface SheetProps {
  title: string;
  /** Shown before the title. */
  avatar?: ReactNode;
  onClose(): void;
  /** While true, closing the sheet first asks whether to discard its input. */
  hasChanges?: boolean;
  children: ReactNode;
}

interface SheetModalProps extends SheetProps {
  sheetId: string;
  isOpen: boolean;
  onExited(): void;
}

const TRANSITION = { duration: 220 };
/** A drag closes the sheet beyond this distance in points, or above this speed in points a second. */
const CLOSE_DISTANCE = 100;
const CLOSE_VELOCITY = 900;

export function SheetModal({
  sheetId,
  isOpen,
  onExited,
  title,
  avatar,
  onClose,
  hasChanges,
  children,
}: SheetModalProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const sheetHeight = useSharedValue(useWindowDimensions().height);
  const openFraction = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const [promptedSheetId, setPromptedSheetId] = useState<string | null>(null);
  const isConfirmingDiscard = promptedSheetId === sheetId && hasChanges;
  const heading = isConfirmingDiscard ? t('discard.title') : title;

  useEffect(() => {
    openFraction.set(
      withTiming(isOpen ? 1 : 0, TRANSITION, (isFinished) => {
        'worklet';
        if (isFinished && !isOpen) scheduleOnRN(onExited);
      }),
    );
  }, [isOpen, onExited, openFraction]);

  function requestClose(): void {
    if (!isOpen) return;
    // Closing the discard prompt returns to the form.
    if (hasChanges) setPromptedSheetId(isConfirmingDiscard ? null : sheetId);
    else onClose();
  }

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(space.x2)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) scheduleOnRN(requestClose);
      dragOffset.set(withTiming(0, TRANSITION));
    });
  const scrimStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: dragOffset.get() + (1 - openFraction.get()) * sheetHeight.get() }],
  }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={heading}
      onRequestClose={requestClose}
    >
      <GestureHandlerRootView style={[styles.root, !isOpen && styles.closing]}>
        <Animated.View
          style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }, scrimStyle]}
        />
        <KeyboardAvoidingView
          behavior="padding"
          onAccessibilityEscape={requestClose}
          style={[styles.backdrop, { paddingTop: insets.top + space.x6 }]}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={requestClose}
            style={StyleSheet.absoluteFill}
          />
          <Animated.View
            onLayout={({ nativeEvent }) => sheetHeight.set(nativeEvent.layout.height)}
            style={[styles.sheet, { backgroundColor: palette.raisedPanel }, slideStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View style={[styles.handle, { backgroundColor: palette.textFaint }]} />
                <Row gap={space.x3} style={styles.header}>
                  {avatar}
                  <AppText variant="heading" role="heading" style={styles.title}>
                    {heading}
                  </AppText>
                  <IconButton
                    icon="close"
                    label={t('actions.close')}
                    onPress={requestClose}
                    isPlain
                  />
                </Row>
              </View>
            </GestureDetector>
            <SheetBody key={sheetId}>
              {isConfirmingDiscard ? (
                <DiscardPrompt onDiscard={onClose} onCancel={() => setPromptedSheetId(null)} />
              ) : (
                children
              )}
            </SheetBody>
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  closing: { pointerEvents: 'none' },
  backdrop: { flex: 1, justifyContent: 'flex-end' },
  sheet: { flexShrink: 1, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: space.x2,
    borderRadius: 2,
    opacity: 0.4,
  },
  header: { paddingLeft: GUTTER, paddingRight: space.x3, paddingTop: space.x1 },
  title: { flex: 1, minWidth: 0 },
});
