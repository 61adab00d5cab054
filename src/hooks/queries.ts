import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Cheers } from '@wayfellow/core/contracts/cheers';
import type { ExportSummary } from '@wayfellow/core/contracts/dataRights';
import type { FeedSummary, Message } from '@wayfellow/core/contracts/feed';
import type { GoalStatus, StepGoal } from '@wayfellow/core/contracts/goals';
import type { Group, GroupTargets, Member } from '@wayfellow/core/contracts/groups';
import type { Overview } from '@wayfellow/core/contracts/home';
import type {
  MostImproved,
  PersonalRecords,
  Recap,
  TrailState,
} from '@wayfellow/core/contracts/motivation';
import type { Block } from '@wayfellow/core/contracts/safety';
import type {
  Challenges,
  LeaderboardPeriod,
  LeaderboardRow,
  MemberActivity,
  Progress,
  Receipt,
} from '@wayfellow/core/contracts/scores';
import type { Season, Standings } from '@wayfellow/core/contracts/seasons';
import type { StepAverage } from '@wayfellow/core/contracts/teams';
import type { Journey, JourneySummary } from '@wayfellow/core/contracts/weight';
import type { IsoDate } from '@wayfellow/core/dates';
import type { Badge } from '@wayfellow/core/motivation/badges';
import { useStore } from 'zustand';
import { findSelectedGroup } from '@/client/localStores';
import { createLatestExportQuery } from '@/queries/exports';
import { createFeedSummariesQuery } from '@/queries/feedSummaries';
import { createStepGoalQuery } from '@/queries/goals';
import { createGroupsQuery, createMembersQuery, createTargetsQuery } from '@/queries/groups';
import { createJourneyListQuery, createJourneyQuery } from '@/queries/journeys';
import {
  createBadgesQuery,
  createCheersQuery,
  createMostImprovedQuery,
  createRecapQuery,
  createRecordsQuery,
  createTrailQuery,
} from '@/queries/motivation';
import { createOverviewQuery } from '@/queries/overview';
import { createPinnedMessageQuery } from '@/queries/pinnedMessage';
import { createBlocksQuery, createReviewInboxQuery, type ReviewInbox } from '@/queries/safety';
import {
  createChallengesQuery,
  createLeaderboardQuery,
  createMemberActivityQuery,
  createProgressQuery,
  createReceiptQuery,
} from '@/queries/scores';
import {
  createSeasonGroupIdQuery,
  createSeasonsQuery,
  createStandingsQuery,
  createStepAveragesQuery,
} from '@/queries/seasons';
import { createWeightHistoryQuery, type CachedHistory } from '@/queries/weightHistory';
import { useAccount } from './appContext';
import { useLocalDate } from './useNow';
import { useVisibleQuery } from './useVisibleQuery';

export function useGroups(): UseQueryResult<Group[]> {
  return useQuery(createGroupsQuery(useAccount()));
}

export function useGroup(groupId: string): Group | undefined {
  return useGroups().data?.find((group) => group.id === groupId);
}

export function useSelectedGroup(): Group | undefined {
  return findSelectedGroup(useGroups().data, useStore(useAccount().selectedGroup));
}

export function useOverview(): UseQueryResult<Overview> {
  return useVisibleQuery(createOverviewQuery(useAccount(), useLocalDate()));
}

export function useMembers(groupId: string): UseQueryResult<Member[]> {
  return useQuery(createMembersQuery(useAccount(), groupId));
}

/** From the cache alone, so that a list's rows can call it. */
export function useMemberNames(groupId: string): string[] {
  const members = useQuery({ ...createMembersQuery(useAccount(), groupId), enabled: false }).data;
  return members?.map(({ displayName }) => displayName) ?? [];
}

export function useTargets(groupId: string): UseQueryResult<GroupTargets> {
  return useQuery(createTargetsQuery(useAccount(), groupId, useLocalDate()));
}

export function useChallenges(groupId: string): UseQueryResult<Challenges> {
  return useVisibleQuery(createChallengesQuery(useAccount(), groupId, useLocalDate()));
}

export function useReceipt(groupId: string, date: IsoDate): UseQueryResult<Receipt> {
  return useVisibleQuery(createReceiptQuery(useAccount(), groupId, date));
}

export function useProgress(groupId: string): UseQueryResult<Progress> {
  return useVisibleQuery(createProgressQuery(useAccount(), groupId, useLocalDate()));
}

export function useGoalStatus(): GoalStatus | undefined {
  return useOverview().data?.goal;
}

export function useStepGoal(): UseQueryResult<StepGoal> {
  return useQuery(createStepGoalQuery(useAccount(), useLocalDate()));
}

export function useLeaderboard(
  groupId: string,
  period: LeaderboardPeriod,
): UseQueryResult<LeaderboardRow[]> {
  return useVisibleQuery(createLeaderboardQuery(useAccount(), groupId, period, useLocalDate()));
}

export function useMemberActivity(groupId: string, userId: string): UseQueryResult<MemberActivity> {
  return useVisibleQuery(createMemberActivityQuery(useAccount(), groupId, userId));
}

export function usePinnedMessage(groupId: string): Message | null {
  return useQuery(createPinnedMessageQuery(useAccount(), groupId)).data ?? null;
}

export function useFeedSummary(groupId: string): FeedSummary | undefined {
  const summaries = useQuery(createFeedSummariesQuery(useAccount())).data;
  return summaries?.find((summary) => summary.groupId === groupId);
}

export function useTrailState(groupId: string): UseQueryResult<TrailState> {
  return useVisibleQuery(createTrailQuery(useAccount(), groupId));
}

export function useMostImproved(groupId: string): UseQueryResult<MostImproved> {
  return useVisibleQuery(createMostImprovedQuery(useAccount(), groupId));
}

export function useRecap(groupId: string, week?: IsoDate): UseQueryResult<Recap | null> {
  return useVisibleQuery(createRecapQuery(useAccount(), groupId, week));
}

export function useCheers(): UseQueryResult<Cheers> {
  return useQuery(createCheersQuery(useAccount()));
}

export function useBadges(): UseQueryResult<Badge[]> {
  return useQuery(createBadgesQuery(useAccount()));
}

export function useRecords(): UseQueryResult<PersonalRecords> {
  return useQuery(createRecordsQuery(useAccount()));
}

export function useBlocks(): UseQueryResult<Block[]> {
  return useQuery(createBlocksQuery(useAccount()));
}

export function useReviewInbox(groupId: string, isOwner = true): UseQueryResult<ReviewInbox> {
  return useQuery({ ...createReviewInboxQuery(useAccount(), groupId), enabled: isOwner });
}

export function useSeasons(groupId: string): UseQueryResult<Season[]> {
  return useQuery(createSeasonsQuery(useAccount(), groupId));
}

/** From the cache alone, which the idle prefetch fills, so that Home can call it. */
export function useCachedSeasons(groupId: string): Season[] {
  return useQuery({ ...createSeasonsQuery(useAccount(), groupId), enabled: false }).data ?? [];
}

export function useStandings(groupId: string, seasonId: string): UseQueryResult<Standings> {
  return useVisibleQuery(createStandingsQuery(useAccount(), groupId, seasonId));
}

export function useStepAverages(groupId: string): UseQueryResult<StepAverage[]> {
  return useQuery({ ...createStepAveragesQuery(useAccount(), groupId), refetchOnMount: 'always' });
}

export function useSeasonGroupId(seasonId: string, knownGroupId?: string): UseQueryResult<string> {
  return useQuery(createSeasonGroupIdQuery(useAccount(), seasonId, knownGroupId));
}

export function useJourney(seasonId: string): UseQueryResult<Journey> {
  return useQuery(createJourneyQuery(useAccount(), seasonId));
}

export function useJourneyList(): UseQueryResult<JourneySummary[]> {
  return useQuery(createJourneyListQuery(useAccount()));
}

export function useWeightHistory(): UseQueryResult<CachedHistory> {
  return useQuery(createWeightHistoryQuery(useAccount()));
}

export function useLatestExport(): UseQueryResult<ExportSummary | null> {
  return useQuery(createLatestExportQuery(useAccount()));
}
