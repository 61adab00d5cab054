import type { ServerModule } from '../../context';

export const imagesModule: ServerModule = {
  register() {},
  exportUserData: async () => ({}),
  async eraseUserData() {},
};
