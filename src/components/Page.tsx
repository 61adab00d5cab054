import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, space } from '@/theme';
import { Column } from './Flex';
import { PageFrame, PageHeader, type PageHeaderProps } from './PageFrame';

interface PageBodyProps {
  /** Pinned to the bottom, and above the keyboard while that is open. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Scrolls, and keeps the focused field clear of the keyboard and the footer. */
export function PageBody({ footer, children }: PageBodyProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = space.x8 + (footer ? 0 : insets.bottom);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + space.x8}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <Column
            gap={space.x2}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: insets.bottom + space.x4 }]}
          >
            {footer}
          </Column>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

/** A pushed screen: a header with Back over a scrolling body. */
export function Page({
  footer,
  children,
  ...headerProps
}: PageHeaderProps & PageBodyProps): ReactElement {
  return (
    <PageFrame>
      <PageHeader {...headerProps} />
      <PageBody footer={footer}>{children}</PageBody>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingTop: space.x2, gap: space.x6 },
  footer: { paddingHorizontal: GUTTER, paddingTop: space.x3 },
});
