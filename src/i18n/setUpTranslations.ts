import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { adsStrings } from '@/features/ads/strings';
import { challengesStrings } from '@/features/challenges/strings';
import { feedStrings } from '@/features/feed/strings';
import { groupsStrings } from '@/features/groups/strings';
import { healthStrings } from '@/features/health/strings';
import { leaderboardStrings } from '@/features/leaderboard/strings';
import { liveSessionStrings } from '@/features/liveSession/strings';
import { motivationStrings } from '@/features/motivation/strings';
import { noticesStrings } from '@/features/notices/strings';
import { onboardingStrings } from '@/features/onboarding/strings';
import { profileStrings } from '@/features/profile/strings';
import { progressStrings } from '@/features/progress/strings';
import { safetyStrings } from '@/features/safety/strings';
import { seasonsStrings } from '@/features/seasons/strings';
import { weightStrings } from '@/features/weight/strings';
import { commonStrings } from './commonStrings';

const english = {
  common: commonStrings,
  ads: adsStrings,
  challenges: challengesStrings,
  feed: feedStrings,
  groups: groupsStrings,
  health: healthStrings,
  leaderboard: leaderboardStrings,
  liveSession: liveSessionStrings,
  motivation: motivationStrings,
  notices: noticesStrings,
  onboarding: onboardingStrings,
  profile: profileStrings,
  progress: progressStrings,
  safety: safetyStrings,
  seasons: seasonsStrings,
  weight: weightStrings,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof english;
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  resources: { en: english },
  initAsync: false,
  // React Native renders strings as text, so there is nothing to escape.
  interpolation: { escapeValue: false },
});
