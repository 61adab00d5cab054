import type { ServerModule } from '../../context';

export const motivationModule: ServerModule = {
  register() {},
  exportUserData: async () => ({}),
  async eraseUserData() {},
};
