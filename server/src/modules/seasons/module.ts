import type { ServerModule } from '../../context';

export const seasonsModule: ServerModule = {
  register() {},
  exportUserData: async () => ({}),
  async eraseUserData() {},
};
