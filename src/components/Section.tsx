import { useEffect, type ReactElement, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { space } from '@/theme';
import { AppText } from './AppText';
import { Row } from './Flex';

interface SectionProps {
  title?: string;
  /** Shown at the end of the title's line, or below it when both do not fit. */
  accessory?: ReactNode;
  /** The position on the page, which staggers the entrance. */
  index?: number;
  children: ReactNode;
}

const STAGGER_MS = 60;
const RISE_DISTANCE = 14;

/** A titled part of a page that rises into view. */
export function Section({ title, accessory, index = 0, children }: SectionProps): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withDelay(index * STAGGER_MS, withTiming(1, { duration: 320 })));
  }, [index, progress]);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }],
  }));

  return (
    <Animated.View style={[{ gap: space.x3 }, entranceStyle]}>
      {title !== undefined && (
        <Row justify="space-between" wraps style={{ columnGap: space.x3 }}>
          <AppText variant="subheading" role="heading" style={{ flexShrink: 1 }}>
            {title}
          </AppText>
          {accessory}
        </Row>
      )}
      {children}
    </Animated.View>
  );
}
