import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ApiImage } from '@/components/ApiImage';
import { IconButton } from '@/components/IconButton';
import { fixedColors, GUTTER, PaletteContext, palettes, space, SPRING_CONFIG } from '@/theme';

const MAX_SCALE = 4;

interface PhotoViewerProps {
  imageUrl: string;
  alt: string;
  onClose(): void;
}

/** A photo on the whole screen. It zooms and pans under two fingers, and springs back. */
export function PhotoViewer({ imageUrl, alt, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });
  const pinchGesture = Gesture.Pinch()
    .onUpdate((event) => scale.set(clamp(event.scale, 1, MAX_SCALE)))
    .onFinalize(() => scale.set(withSpring(1, SPRING_CONFIG)));
  const panGesture = Gesture.Pan()
    .minPointers(2)
    .onUpdate((event) => offset.set({ x: event.translationX, y: event.translationY }))
    .onFinalize(() => offset.set(withSpring({ x: 0, y: 0 }, SPRING_CONFIG)));
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: scale.get() },
    ],
  }));

  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={alt} onRequestClose={onClose}>
      <StatusBar style="light" />
      <GestureHandlerRootView style={styles.backdrop} onAccessibilityEscape={onClose}>
        <GestureDetector gesture={Gesture.Simultaneous(pinchGesture, panGesture)}>
          <Animated.View style={[styles.fill, zoomStyle]}>
            <ApiImage path={imageUrl} alt={alt} contentFit="contain" style={styles.fill} />
          </Animated.View>
        </GestureDetector>
        <View style={[styles.closeButton, { top: insets.top + space.x3 }]}>
          <PaletteContext value={palettes.dark}>
            <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
          </PaletteContext>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: fixedColors.black },
  fill: { flex: 1 },
  closeButton: { position: 'absolute', right: GUTTER },
});
