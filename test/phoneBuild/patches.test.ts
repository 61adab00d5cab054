import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { PROJECT_ROOT } from './runExpo';

function readInstalledSource(path: string) {
  return readFileSync(join(PROJECT_ROOT, 'node_modules', path), 'utf8');
}

test.each(['addListener', 'removeListeners'])(
  "the background timer's Android module exports %s, which NativeEventEmitter requires",
  (methodName) => {
    const source = readInstalledSource(
      'react-native-background-timer/android/src/main/java/com/ocetnik/timer/BackgroundTimerModule.java',
    );

    expect(source).toMatch(new RegExp(`@ReactMethod\\s+public void ${methodName}\\(`));
  },
);

// For a type name that it lacks, the library silently queries workouts.
test.each(['TypesAndPermissions', 'Utils'])(
  "react-native-health's %s maps PushCount",
  (category) => {
    const source = readInstalledSource(
      `react-native-health/RCTAppleHealthKit/RCTAppleHealthKit+${category}.m`,
    );

    expect(source).toMatch(/@"PushCount"[^}]+HKQuantityTypeIdentifierPushCount/);
  },
);
