import type { ServerModule } from '../../context';

export const groupsModule: ServerModule = {
  register() {},
  exportUserData: async () => ({}),
  async eraseUserData() {},
};
