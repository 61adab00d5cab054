import {
  createContext,
  useCallback,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, space } from '@/theme';

type FieldRef = RefObject<View | null>;

/** A field inside a sheet calls this when it gains focus. */
export const RevealFieldContext = createContext<((field: FieldRef) => void) | null>(null);

/** Scrolls the focused field into view, again whenever the keyboard changes the viewport's height. */
export function SheetBody({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<FieldRef>(null);
  const viewportRef = useRef({ top: 0, height: Infinity });

  const revealField = useCallback((field: FieldRef | null) => {
    focusedFieldRef.current = field;
    if (!contentRef.current) return;
    field?.current?.measureLayout(contentRef.current, (_left, fieldTop, _width, fieldHeight) => {
      const { top, height } = viewportRef.current;
      const y = Math.min(fieldTop, Math.max(top, fieldTop + fieldHeight + space.x4 - height));
      if (y !== top) scrollRef.current?.scrollTo({ y, animated: false });
    });
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        revealField(focusedFieldRef.current);
      }}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, { paddingBottom: insets.bottom + space.x6 }]}
      >
        <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: space.x2, gap: space.x4 },
});
