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

function toViewProps({
  gap,
  align,
  justify,
  fills,
  wraps,
  style,
  ...viewProps
}: FlexProps): ViewProps {
  return {
    ...viewProps,
    style: [
      { gap, alignItems: align, justifyContent: justify },
      fills && { flex: 1, minWidth: 0 },
      wraps && { flexWrap: 'wrap' },
      style,
    ],
  };
}

export function Column(flexProps: FlexProps): ReactElement {
  return <View {...toViewProps(flexProps)} />;
}

export function Row(flexProps: FlexProps): ReactElement {
  const { align = 'center', style } = flexProps;
  return (
    <View {...toViewProps({ ...flexProps, align, style: [{ flexDirection: 'row' }, style] })} />
  );
}
