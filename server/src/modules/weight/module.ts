import type { ServerModule } from '../../context';

export const weightModule: ServerModule = {
  register() {},
  exportUserData: async () => ({}),
  async eraseUserData() {},
};
