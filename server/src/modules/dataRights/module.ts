import type { ServerModule } from '../../context';

export const dataRightsModule: ServerModule = {
  register() {},
  exportUserData: async () => ({}),
  async eraseUserData() {},
};
