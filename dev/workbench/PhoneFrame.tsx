import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { GradientFill } from '@/components/GradientFill';
import { Icon } from '@/components/Icon';
import { formatTime } from '@/lib/format';
import { fixedColors, getGlow, space, usePalette } from '@/theme';
import { airplaneModeState } from '../phone/devNetwork';
import { phoneFrameRef } from './phoneControl';
import { useDeviceState } from './useDeviceState';
import { useDevTime } from './useDevTime';

const SCREEN_WIDTH = 390;

function StatusBar(): ReactElement {
  const isAirplaneModeOn = useDeviceState(airplaneModeState);
  const now = useDevTime();
  return (
    <Row justify="space-between" style={styles.statusBar}>
      <AppText variant="noteStrong">{formatTime(now)}</AppText>
      <Icon name={isAirplaneModeOn ? 'airplane' : 'wifi'} size={16} />
    </Row>
  );
}

/** Opens the app at the window's own path, so that deep links work. */
export function PhoneFrame(): ReactElement {
  const palette = usePalette();
  return (
    <Column justify="center" style={styles.container}>
      <GradientFill colors={palette.pageGradient} style={styles.bezel}>
        <StatusBar />
        <iframe
          ref={phoneFrameRef}
          title="Phone"
          src={location.pathname + location.search}
          style={{ flex: 1, width: SCREEN_WIDTH, border: 0 }}
        />
        <View style={[styles.homeIndicator, { backgroundColor: palette.textPrimary }]} />
      </GradientFill>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: space.x4, paddingLeft: space.x6 },
  bezel: {
    flex: 1,
    maxHeight: 864,
    borderWidth: 10,
    borderRadius: 34,
    borderColor: fixedColors.black,
    boxShadow: getGlow(fixedColors.black),
  },
  statusBar: { height: 30, paddingHorizontal: space.x5, paddingTop: space.x1 },
  homeIndicator: {
    alignSelf: 'center',
    width: 120,
    height: 4,
    borderRadius: 2,
    marginVertical: space.x2,
  },
});
