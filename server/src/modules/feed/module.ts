import type { ServerModule } from '../../context';

export const feedModule: ServerModule = {
  register() {},
  exportUserData: async () => ({}),
  async eraseUserData() {},
};
