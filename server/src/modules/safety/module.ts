import type { ServerModule } from '../../context';

export const safetyModule: ServerModule = {
  register() {},
  exportUserData: async () => ({}),
  async eraseUserData() {},
};
