import type { ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Column } from '@/components/Flex';
import { MenuSwitch } from '@/components/Menu';
import { bodyMassSamplesState, buildScaleSamples } from '../../phone/devBodyMassSource';
import { devClock } from '../../phone/devClock';
import {
  healthAccessState,
  healthPromptAnswerState,
  healthReadFailsState,
  missingPermissionsState,
} from '../../phone/devHealthSource';
import { airplaneModeState } from '../../phone/devNetwork';
import { sharedTextState } from '../../phone/devSharing';
import { ControlCard } from '../ControlCard';
import { bringAppToForeground, restartApp } from '../phoneControl';
import { useDeviceState } from '../useDeviceState';

/** Before the app has asked, this sets the answer to the prompt; afterwards it revokes access. */
function DenyHealthAccessSwitch(): ReactElement {
  const hasAppAsked = useDeviceState(healthAccessState) !== 'notRequested';
  const state = hasAppAsked ? healthAccessState : healthPromptAnswerState;
  return (
    <MenuSwitch
      icon="heart-dislike"
      label="Deny health access"
      isOn={useDeviceState(state) !== 'granted'}
      onChange={(isDenied) => {
        state.set(isDenied ? 'denied' : 'granted');
        bringAppToForeground();
      }}
    />
  );
}

export function PhoneCard(): ReactElement {
  const sharedText = useDeviceState(sharedTextState);
  return (
    <ControlCard icon="phone-portrait" title="Phone settings">
      <Column>
        <MenuSwitch
          icon="airplane"
          label="Go offline"
          isOn={useDeviceState(airplaneModeState)}
          onChange={airplaneModeState.set}
        />
        <DenyHealthAccessSwitch />
        <MenuSwitch
          icon="moon"
          label="Deny background reads"
          isOn={useDeviceState(missingPermissionsState).includes('background')}
          onChange={(isDenied) => {
            missingPermissionsState.set(isDenied ? ['background'] : []);
            bringAppToForeground();
          }}
        />
        <MenuSwitch
          icon="warning"
          label="Fail health reads"
          isOn={useDeviceState(healthReadFailsState)}
          onChange={healthReadFailsState.set}
        />
        <MenuSwitch
          icon="scale"
          label="Add scale readings"
          isOn={useDeviceState(bodyMassSamplesState).length > 0}
          onChange={(isOn) => {
            bodyMassSamplesState.set(isOn ? buildScaleSamples(devClock.now()) : []);
            bringAppToForeground();
          }}
        />
      </Column>
      <Button label="Restart the app" variant="tinted" isCompact onPress={restartApp} />
      {sharedText !== null && (
        <AppText variant="note" tone="textMuted" selectable>
          Shared, and copied to the clipboard: {sharedText}
        </AppText>
      )}
    </ControlCard>
  );
}
