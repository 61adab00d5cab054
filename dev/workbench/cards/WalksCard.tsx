import type { ReactElement } from 'react';
import { formatTime } from '@/lib/format';
import { ActionButtons, type PanelAction } from '../ActionButtons';
import { addWalk, WALK_PRESETS, type WalkPreset } from '../addWalk';
import { ControlCard } from '../ControlCard';
import { useSignedInUser } from '../phoneControl';
import { clearHealthStore, deleteLastWalk } from '../removeWalks';

function createWalkAction(userId: string, preset: WalkPreset): PanelAction {
  return {
    label: preset.label,
    async run() {
      const { start, end } = await addWalk(userId, preset);
      return `Added ${preset.description}, ${formatTime(start)} to ${formatTime(end)}.`;
    },
  };
}

const REMOVAL_ACTIONS: PanelAction[] = [
  {
    label: 'Delete last walk',
    async run() {
      const walk = deleteLastWalk();
      if (!walk) return 'No walk has been added on this phone.';
      return `Deleted ${formatTime(walk.start)} to ${formatTime(walk.end)}. It stops counting if the open days have other steps.`;
    },
  },
  {
    label: 'Empty store',
    async run() {
      clearHealthStore();
      return 'The health store is empty. What has counted stays.';
    },
  },
];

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
          actions={[
            ...WALK_PRESETS.map((preset) => createWalkAction(user.id, preset)),
            ...REMOVAL_ACTIONS,
          ]}
        />
      )}
    </ControlCard>
  );
}
