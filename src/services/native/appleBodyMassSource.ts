import { toIsoInstant } from '@wayfellow/core/dates';
import { fromGrams } from '@wayfellow/core/weight/grams';
import type { BodyMassSource } from '../bodyMassSource';

// These types follow react-native-health's Objective-C source, from which its typings differ.

type NativeCallback<Result> = (error: { message: string } | null, result: Result) => void;

interface WeightSample {
  value: number;
  startDate: string;
}

/** `NativeModules.AppleHealthKit`. */
interface AppleHealthKit {
  isAvailable(callback: NativeCallback<boolean>): void;
  initHealthKit(
    options: { permissions: { read: string[]; write: string[] } },
    callback: NativeCallback<boolean>,
  ): void;
  /** Falls back to pounds for a `unit` that it does not know. */
  getWeightSamples(
    options: { unit: 'gram'; startDate: string; endDate: string },
    callback: NativeCallback<WeightSample[]>,
  ): void;
}

function callNative<Result>(call: (callback: NativeCallback<Result>) => void): Promise<Result> {
  return new Promise((resolve, reject) => {
    call((error, result) => (error ? reject(new Error(error.message)) : resolve(result)));
  });
}

export function createAppleBodyMassSource(healthKit: AppleHealthKit): BodyMassSource {
  return {
    store: 'appleHealth',
    async requestAccess() {
      if (!(await callNative<boolean>((callback) => healthKit.isAvailable(callback))))
        return 'unavailable';
      await callNative<boolean>((callback) =>
        healthKit.initHealthKit({ permissions: { read: ['Weight'], write: [] } }, callback),
      );
      return 'granted';
    },
    async readSamples({ start, end }) {
      const range = { startDate: toIsoInstant(start), endDate: toIsoInstant(end) };
      const samples = await callNative<WeightSample[]>((callback) =>
        healthKit.getWeightSamples({ unit: 'gram', ...range }, callback),
      );
      return samples.map(({ startDate, value }) => ({
        // The library writes offsets as +0200, and ECMAScript defines only +02:00.
        time: Date.parse(startDate.replace(/([+-]\d{2})(\d{2})$/, '$1:$2')),
        kg: fromGrams(value, 'kg'),
      }));
    },
  };
}
