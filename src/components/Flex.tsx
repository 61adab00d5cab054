import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

interface FlexProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent, and lets long text inside it wrap or truncate. */
  fills?: boolean;
  wraps?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  fills,
  wraps,
  style,
  ...viewProps
}: FlexProps): ReactElement {
  return (
    <View
      style={[
        { gap, alignItems: align, justifyContent: justify },
        fills && { flex: 1, minWidth: 0 },
        wraps && { flexWrap: 'wrap' },
        style,
      ]}
      {...viewProps}
    />
  );
}

export function Row({ align = 'center', style, ...flexProps }: FlexProps): ReactElement {
  return <Column align={align} style={[{ flexDirection: 'row' }, style]} {...flexProps} />;
}
