import { DAY_MS, HOUR_MS } from '@wayfellow/core/dates';
import type { ReactElement } from 'react';
import { formatDate, formatTime, toLocalDate } from '@/lib/format';
import { advanceDevClock } from '../../phone/devClock';
import { ActionButtons, type PanelAction } from '../ActionButtons';
import { ControlCard } from '../ControlCard';
import { bringAppToForeground } from '../phoneControl';
import { useDevTime } from '../useDevTime';

function createClockAction(duration: string, durationMs: number): PanelAction {
  return {
    label: `+${duration}`,
    async run() {
      await advanceDevClock(durationMs);
      bringAppToForeground();
      return `The app and the server moved ${duration} forward.`;
    },
  };
}

const CLOCK_ACTIONS = [
  createClockAction('1 hour', HOUR_MS),
  createClockAction('1 day', DAY_MS),
  createClockAction('1 week', 7 * DAY_MS),
];

export function ClockCard(): ReactElement {
  const now = useDevTime();
  return (
    <ControlCard
      icon="time"
      title="Clock"
      hint={`${formatDate(toLocalDate(now), 'long')}, ${formatTime(now)}`}
    >
      <ActionButtons actions={CLOCK_ACTIONS} />
    </ControlCard>
  );
}
