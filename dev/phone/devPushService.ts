import type { PushService } from '@/services/pushService';

export const devPushService: PushService = {
  register: async () => true,
  onReceive: () => () => undefined,
  show: async () => undefined,
};
