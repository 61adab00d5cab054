import type { BodyMassSample } from '@wayfellow/core/weight/history';
import type { Services } from '@/services/services';

export function createWeightServices(
  samples: BodyMassSample[] = [],
): Pick<Services, 'appSwitcherCover' | 'bodyMass'> {
  return {
    appSwitcherCover: { acquire: () => () => undefined },
    bodyMass: {
      store: 'appleHealth',
      requestAccess: async () => 'granted',
      readSamples: async () => samples,
    },
  };
}
