import type { Catalog } from '../catalog';
import { adsStrings } from './ads';
import { challengesStrings } from './challenges';
import { commonStrings } from './common';
import { errorStrings } from './errors';
import { feedStrings } from './feed';
import { finaleStrings } from './finale';
import { goalsStrings } from './goals';
import { groupsStrings } from './groups';
import { healthStrings } from './health';
import { homeStrings } from './home';
import { leaderboardStrings } from './leaderboard';
import { liveSessionStrings } from './liveSession';
import { motivationStrings } from './motivation';
import { noticesStrings } from './notices';
import { onboardingStrings } from './onboarding';
import { profileStrings } from './profile';
import { progressStrings } from './progress';
import { pushWording } from './pushWording';
import { safetyStrings } from './safety';
import { seasonsStrings } from './seasons';
import { teamsStrings } from './teams';
import { trackersStrings } from './trackers';
import { waypointsStrings } from './waypoints';
import { weightStrings } from './weight';

const german = {
  common: commonStrings,
  ads: adsStrings,
  challenges: challengesStrings,
  errors: errorStrings,
  feed: feedStrings,
  finale: finaleStrings,
  goals: goalsStrings,
  groups: groupsStrings,
  health: healthStrings,
  home: homeStrings,
  leaderboard: leaderboardStrings,
  liveSession: liveSessionStrings,
  motivation: motivationStrings,
  notices: noticesStrings,
  onboarding: onboardingStrings,
  profile: profileStrings,
  progress: progressStrings,
  safety: safetyStrings,
  seasons: seasonsStrings,
  teams: teamsStrings,
  trackers: trackersStrings,
  waypoints: waypointsStrings,
  weight: weightStrings,
};

export const catalog: Catalog = { strings: german, pushWording };
