import type { TeamColor } from '@wayfellow/core/teams/lineup';
import type { Tone } from '@/theme';
import type { IconName } from '../Icon';

/** Each colour has an icon of its own, so that colour is never the only signal. */
export const TEAM_SYMBOLS: Record<TeamColor, { icon: IconName; tone: Tone }> = {
  blue: { icon: 'water', tone: 'blueTeam' },
  red: { icon: 'paw', tone: 'redTeam' },
  green: { icon: 'leaf', tone: 'greenTeam' },
  gold: { icon: 'sunny', tone: 'goldTeam' },
  pink: { icon: 'flower', tone: 'pinkTeam' },
  slate: { icon: 'moon', tone: 'slateTeam' },
};
