import { useQueries, useQuery } from '@tanstack/react-query';
import type { Group } from '@wayfellow/core/contracts/groups';
import type { Trail } from '@wayfellow/core/contracts/motivation';
import type { Badge } from '@wayfellow/core/motivation/badges';
import { listPassedWaypoints } from '@wayfellow/core/motivation/trailProgress';
import { t } from 'i18next';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { IconName } from '@/components/Icon';
import { BADGE_ARTWORK } from '@/data/badgeArtwork';
import { useAccount } from '@/hooks/appContext';
import { formatWaypoint } from '@/lib/format';
import { createGroupsQuery } from '@/queries/groups';
import { createBadgesQuery, createTrailQuery } from '@/queries/motivation';
import type { Tone } from '@/theme';

export interface Milestone {
  id: string;
  icon: IconName;
  tone: Tone;
  eyebrow: string;
  title: string;
}

function listBadgeMilestones(badges: readonly Badge[]): Milestone[] {
  return badges
    .filter(({ isEarned }) => isEarned)
    .map(({ key }) => ({
      ...BADGE_ARTWORK[key],
      id: `badge.${key}`,
      eyebrow: t('motivation:milestones.badge'),
      title: t(`motivation:badges.names.${key}`),
    }));
}

/** Only the furthest waypoint, however many were passed at once. */
function listWaypointMilestones(group: Group, trail: Trail | null): Milestone[] {
  if (!trail) return [];
  return listPassedWaypoints(trail.trailKey, 0, trail.walkedM)
    .slice(-1)
    .map(({ name }) => ({
      id: `waypoint.${group.id}.${trail.startDate}.${name}`,
      icon: 'flag',
      tone: 'distance',
      eyebrow: t('motivation:milestones.waypoint', { group: group.name }),
      title: formatWaypoint(name),
    }));
}

/** By source, for each source that the query cache holds. */
function useReachedMilestones(): Map<string, Milestone[]> {
  const account = useAccount();
  const groups = useQuery({ ...createGroupsQuery(account), enabled: false }).data ?? [];
  const badges = useQuery({ ...createBadgesQuery(account), enabled: false }).data;
  const trailQueries = useQueries({
    queries: groups.map(({ id }) => ({ ...createTrailQuery(account, id), enabled: false })),
  });

  const milestonesBySource = new Map<string, Milestone[]>();
  if (badges) milestonesBySource.set('badges', listBadgeMilestones(badges));
  for (const [index, group] of groups.entries()) {
    const trailState = trailQueries[index]?.data;
    if (trailState)
      milestonesBySource.set(
        `waypoints.${group.id}`,
        listWaypointMilestones(group, trailState.trail),
      );
  }
  return milestonesBySource;
}

/** The first badge or waypoint that is not in `celebrations`. A source's first load counts as seen. */
export function useNextMilestone(): Milestone | undefined {
  const { celebrations } = useAccount();
  const versions = useStore(celebrations);
  const sources = [...useReachedMilestones()];

  useEffect(() => {
    const initialIds = sources
      .filter(([source]) => !(source in versions))
      .flatMap(([source, milestones]) => [source, ...milestones.map(({ id }) => id)]);
    if (initialIds.length > 0)
      celebrations.setState(Object.fromEntries(initialIds.map((id) => [id, ''])));
  });

  return sources
    .flatMap(([source, milestones]) => (source in versions ? milestones : []))
    .find(({ id }) => !(id in versions));
}
