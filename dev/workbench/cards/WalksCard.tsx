import type { ReactElement } from 'react';
import { formatTime } from '@/lib/format';
import { ActionButtons, type PanelAction } from '../ActionButtons';
import { addWalk, WALK_PRESETS, type WalkPreset } from '../addWalk';
import { ControlCard } from '../ControlCard';
import { useSignedInUser } from '../phoneControl';

function createWalkAction(userId: string, preset: WalkPreset): PanelAction {
  return {
    label: preset.label,
    async run() {
      const { start, end } = await addWalk(userId, preset);
      return `Added ${preset.description}, ${formatTime(start)} to ${formatTime(end)}.`;
    },
  };
}

export function WalksCard(): ReactElement {
  const user = useSignedInUser();
  return (
    <ControlCard
      icon="footsteps"
      title="Add a walk"
      hint={user ? "It goes into the phone's health store, and the app syncs." : 'Sign in first.'}
    >
      {user && (
        <ActionButtons
          key={user.id}
          actions={WALK_PRESETS.map((preset) => createWalkAction(user.id, preset))}
        />
      )}
    </ControlCard>
  );
}
