import { accountRoutes } from '@wayfellow/core/contracts/accounts';
import { cheerRoutes } from '@wayfellow/core/contracts/cheers';
import { dataRightsRoutes } from '@wayfellow/core/contracts/dataRights';
import { evidenceRoutes } from '@wayfellow/core/contracts/evidence';
import { feedRoutes } from '@wayfellow/core/contracts/feed';
import { goalRoutes } from '@wayfellow/core/contracts/goals';
import { groupRoutes } from '@wayfellow/core/contracts/groups';
import { homeRoutes } from '@wayfellow/core/contracts/home';
import { imageRoutes } from '@wayfellow/core/contracts/images';
import { motivationRoutes } from '@wayfellow/core/contracts/motivation';
import type { RouteContract } from '@wayfellow/core/contracts/route';
import { safetyRoutes } from '@wayfellow/core/contracts/safety';
import { scoreRoutes } from '@wayfellow/core/contracts/scores';
import { seasonRoutes } from '@wayfellow/core/contracts/seasons';
import { teamRoutes } from '@wayfellow/core/contracts/teams';
import { weightRoutes } from '@wayfellow/core/contracts/weight';

export const ALL_ROUTES: RouteContract[] = [
  accountRoutes,
  cheerRoutes,
  dataRightsRoutes,
  evidenceRoutes,
  feedRoutes,
  goalRoutes,
  groupRoutes,
  homeRoutes,
  imageRoutes,
  motivationRoutes,
  safetyRoutes,
  scoreRoutes,
  seasonRoutes,
  teamRoutes,
  weightRoutes,
].flatMap((routes) => Object.values(routes));
