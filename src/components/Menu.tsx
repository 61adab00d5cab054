import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { fixedColors, space, usePalette, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Column, Row } from './Flex';
import { Icon, IconTile, type IconName } from './Icon';
import { Panel } from './Panel';
import { Tappable } from './Tappable';

export interface MenuLabelProps {
  icon?: IconName;
  tone?: Tone;
  label: string;
  detail?: string;
}

/** A panel of rows with hairlines between them. */
export function MenuGroup({ children }: { children: ReactNode }): ReactElement {
  const palette = usePalette();
  const dividerStyle = { borderTopWidth: StyleSheet.hairlineWidth, borderColor: palette.border };
  return (
    <Panel style={styles.group}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && dividerStyle}>{row}</View>
      ))}
    </Panel>
  );
}

/** A row whose children sit at its end. */
export function MenuRow({
  icon,
  tone,
  label,
  detail,
  children,
}: MenuLabelProps & { children?: ReactNode }): ReactElement {
  return (
    <Row gap={space.x3} style={styles.row}>
      {icon && <IconTile name={icon} tone={tone} size={34} />}
      <Column fills>
        <AppText variant="smallStrong" tone={tone === 'danger' ? 'danger' : 'textPrimary'}>
          {label}
        </AppText>
        {detail !== undefined && (
          <AppText variant="note" tone="textMuted">
            {detail}
          </AppText>
        )}
      </Column>
      {children}
    </Row>
  );
}

export function MenuLink({
  onPress,
  ...labelProps
}: MenuLabelProps & { onPress(): unknown }): ReactElement {
  return (
    <Tappable onPress={onPress}>
      <MenuRow {...labelProps}>
        <Icon name="chevron-forward" tone="textFaint" size={18} />
      </MenuRow>
    </Tappable>
  );
}

export function MenuSwitch({
  isOn,
  onChange,
  ...labelProps
}: MenuLabelProps & { isOn: boolean; onChange(isOn: boolean): void }): ReactElement {
  const palette = usePalette();
  return (
    <MenuRow {...labelProps}>
      <Switch
        aria-label={labelProps.label}
        value={isOn}
        onValueChange={onChange}
        hitSlop={space.x3}
        trackColor={{ true: palette.accent, false: palette.textFaint }}
        thumbColor={fixedColors.white}
      />
    </MenuRow>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: space.x1, gap: 0 },
  row: { minHeight: 56, paddingVertical: space.x2 },
});
