import { useEffect, type ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ErrorCallout } from '@/components/Callout';
import { CapsuleToggle } from '@/components/CapsuleToggle';
import { Row } from '@/components/Flex';
import { space } from '@/theme';
import { locationAccessState, motionAccessState } from '../../phone/liveSession/devLiveSensors';
import { useDeviceState } from '../useDeviceState';
import { startPlayback, useWalkPlayer } from './walkPlayer';

const GPS_JUMP_SECONDS = 5;

const ACTIVITY_OPTIONS = [
  { value: 'stroll', label: 'Stroll' },
  { value: 'treadmill', label: 'Treadmill' },
  { value: 'bus', label: 'Bus ride' },
] as const;
const SPEED_OPTIONS = [
  { value: '1', label: 'Real time' },
  { value: '10', label: '10×' },
  { value: '60', label: '60×' },
];
const MOTION_OPTIONS = [
  { value: 'granted', label: 'Allowed' },
  { value: 'denied', label: 'Rejected' },
  { value: 'unavailable', label: 'Missing' },
] as const;
const LOCATION_OPTIONS = [
  { value: 'granted', label: 'Precise' },
  { value: 'approximate', label: 'Coarse' },
  { value: 'denied', label: 'Rejected' },
] as const;

function SensorAccessControls(): ReactElement {
  const motionAccess = useDeviceState(motionAccessState);
  const locationAccess = useDeviceState(locationAccessState);
  return (
    <>
      <AppText variant="noteStrong">Motion sensor</AppText>
      <CapsuleToggle
        label="Motion sensor"
        options={MOTION_OPTIONS}
        value={motionAccess}
        onChange={motionAccessState.set}
      />
      <AppText variant="noteStrong">Location</AppText>
      <CapsuleToggle
        label="Location"
        options={LOCATION_OPTIONS}
        value={locationAccess}
        onChange={locationAccessState.set}
      />
    </>
  );
}

/** The dev panel's controls for playing a walk into a live session. */
export function LiveWalkControls(): ReactElement {
  const { isPlaying, activity, speed, isScreenLocked, error } = useWalkPlayer();
  useEffect(() => (isPlaying ? startPlayback() : undefined), [isPlaying]);

  return (
    <>
      <AppText variant="note" tone="textMuted">
        Start a live session in the app, then play a walk into it. Faster playback moves the clock.
      </AppText>
      <CapsuleToggle
        label="Activity"
        options={ACTIVITY_OPTIONS}
        value={activity}
        onChange={(value) => useWalkPlayer.setState({ activity: value })}
      />
      <CapsuleToggle
        label="Playback speed"
        options={SPEED_OPTIONS}
        value={String(speed)}
        onChange={(value) => useWalkPlayer.setState({ speed: Number(value) })}
      />
      <Button
        label={isPlaying ? 'Stop playing' : 'Play walk'}
        icon={isPlaying ? 'stop' : 'play'}
        isCompact
        onPress={() => useWalkPlayer.setState({ isPlaying: !isPlaying, error: null })}
      />
      <Row gap={space.x2} wraps>
        <Button
          label="GPS jump"
          variant="tinted"
          isCompact
          isDisabled={!isPlaying}
          onPress={() => useWalkPlayer.setState({ gpsJumpSecondsLeft: GPS_JUMP_SECONDS })}
        />
        <Button
          label={isScreenLocked ? 'Unlock screen' : 'Lock screen'}
          variant="tinted"
          isCompact
          isDisabled={!isPlaying}
          onPress={() => useWalkPlayer.setState({ isScreenLocked: !isScreenLocked })}
        />
      </Row>
      <ErrorCallout error={error} />
      <SensorAccessControls />
    </>
  );
}
