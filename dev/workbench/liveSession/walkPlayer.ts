import { SECOND_MS } from '@wayfellow/core/dates';
import { create } from 'zustand';
import { advanceDevClock, devClock } from '../../phone/devClock';
import { sensorSecondsState } from '../../phone/liveSession/devLiveSensors';
import {
  createWalkSimulator,
  type Activity,
  type SimulatedSecond,
} from '../../phone/liveSession/walkSimulator';

interface WalkPlayerState {
  isPlaying: boolean;
  activity: Activity;
  /** Simulated seconds per real second. */
  speed: number;
  isScreenLocked: boolean;
  gpsJumpSecondsLeft: number;
  error: unknown;
}

/** The app's frame may miss a storage event, so each one repeats the latest seconds. */
const BUFFERED_SECOND_COUNT = 300;

export const useWalkPlayer = create<WalkPlayerState>(() => ({
  isPlaying: false,
  activity: 'stroll',
  speed: 1,
  isScreenLocked: false,
  gpsJumpSecondsLeft: 0,
  error: null,
}));

const simulator = createWalkSimulator();

/** Returns the instant of the last second published. */
function publishSeconds(playedUntil: number): number {
  const { activity, isScreenLocked, gpsJumpSecondsLeft } = useWalkPlayer.getState();
  const now = devClock.now();
  const seconds: SimulatedSecond[] = [];
  let at = Math.max(playedUntil, now - BUFFERED_SECOND_COUNT * SECOND_MS);
  while (at + SECOND_MS <= now) {
    at += SECOND_MS;
    const hasGpsJump = seconds.length < gpsJumpSecondsLeft;
    seconds.push(simulator.simulateSecond(at, { activity, isScreenLocked, hasGpsJump }));
  }
  useWalkPlayer.setState({ gpsJumpSecondsLeft: Math.max(0, gpsJumpSecondsLeft - seconds.length) });
  sensorSecondsState.set([...sensorSecondsState.get(), ...seconds].slice(-BUFFERED_SECOND_COUNT));
  return at;
}

/** Feeds the simulated sensors until the returned function is called. */
export function startPlayback(): () => void {
  let playedUntil = devClock.now();
  let isStopped = false;

  async function playSecond(): Promise<void> {
    if (isStopped) return;
    const { speed } = useWalkPlayer.getState();
    try {
      if (speed > 1) await advanceDevClock((speed - 1) * SECOND_MS);
      playedUntil = publishSeconds(playedUntil);
      setTimeout(playSecond, SECOND_MS);
    } catch (error) {
      useWalkPlayer.setState({ isPlaying: false, error });
    }
  }

  setTimeout(playSecond, SECOND_MS);
  return () => {
    isStopped = true;
  };
}
