import type { ServerModule } from '../context';
import { accountsModule } from './accounts/module';
import { dataRightsModule } from './dataRights/module';
import { evidenceModule } from './evidence/module';
import { feedModule } from './feed/module';
import { groupsModule } from './groups/module';
import { imagesModule } from './images/module';
import { motivationModule } from './motivation/module';
import { rateLimitsModule } from './rateLimits/module';
import { safetyModule } from './safety/module';
import { scoresModule } from './scores/module';
import { seasonsModule } from './seasons/module';
import { weightModule } from './weight/module';

/** Sweeps run in this order, so evidence is judged before a season is finalised. Erasure runs in reverse. */
export const serverModules: readonly ServerModule[] = [
  rateLimitsModule,
  accountsModule,
  groupsModule,
  imagesModule,
  evidenceModule,
  scoresModule,
  seasonsModule,
  weightModule,
  feedModule,
  safetyModule,
  motivationModule,
  dataRightsModule,
];
