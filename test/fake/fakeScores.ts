import { findChallengeTarget, type ChallengePeriod } from '@wayfellow/core/challenges';
import { sumBy } from '@wayfellow/core/collections';
import { evidenceRoutes, type Evidence } from '@wayfellow/core/contracts/evidence';
import { scoreRoutes, type Challenge } from '@wayfellow/core/contracts/scores';
import { DAY_MS, getWeekEnd, getWeekStart, listDates, toIsoInstant } from '@wayfellow/core/dates';
import {
  calculateVerifiedTotals,
  type VerifiedRecord,
} from '@wayfellow/core/evidence/currentSamples';
import { sumSamples } from '@wayfellow/core/evidence/dayTotals';
import { getSpan } from '@wayfellow/core/evidence/sample';
import { describeStoredDay, listStoredSources } from '@wayfellow/core/evidence/storedCopy';
import { toDayWindow } from '@wayfellow/core/evidence/submission';
import { findRejectReason } from '@wayfellow/core/evidence/verification';
import {
  calculateDayPoints,
  getChallengeStatus,
  getMetricValue,
  scoreWeek,
} from '@wayfellow/core/points';
import { rankByPoints } from '@wayfellow/core/ranking';
import { calculateStreak } from '@wayfellow/core/streaks';
import { getNextPeriodStart, getPeriodStart } from '@wayfellow/core/targetSchedule';
import type { FakeEmitter } from './fakeEmitter';
import { rejectRequest, type AddFakeRoute, type FakeGroup, type FakeState } from './fakeState';

function toOpenDay(date: string) {
  const start = Date.parse(date);
  return { date, start: toIsoInstant(start), end: toIsoInstant(start + DAY_MS) };
}

/** Evidence is verified as it arrives, and only the current week is scored. */
export function addScoreRoutes(addRoute: AddFakeRoute, state: FakeState, emitter: FakeEmitter) {
  const records = new Map<
    string,
    Evidence & VerifiedRecord & { userId: string; installationId: string | null }
  >();

  function listVerifiedRecords(userId: string, date: string) {
    return [...records.values()].filter(
      (record) => record.userId === userId && record.date === date && !record.rejectReason,
    );
  }

  function listScoredDates(group: FakeGroup, userId: string) {
    const joinedAt = group.joinedAtByUserId.get(userId);
    const weekDates = listDates(getWeekStart(state.getToday()), state.getToday());
    return joinedAt ? weekDates.filter((date) => date >= joinedAt.slice(0, 10)) : [];
  }

  function listOpenDates(userId: string) {
    const dates = [...state.groups.values()].flatMap((group) => listScoredDates(group, userId));
    return [...new Set(dates)].sort();
  }

  function scoreMember(group: FakeGroup, userId: string, firstDate: string) {
    const days = listScoredDates(group, userId).map((date) => {
      const totals = calculateVerifiedTotals(listVerifiedRecords(userId, date));
      return { date, totals, onTimeTotals: totals };
    });
    const scores = scoreWeek(days, group.rules);
    const completedDates = scores.filter((score) => score.completesDaily).map(({ date }) => date);
    return {
      scores: scores.filter(({ date }) => date >= firstDate),
      streak: calculateStreak(completedDates),
    };
  }

  function getChallenge(group: FakeGroup, userId: string, period: ChallengePeriod): Challenge {
    const startDate = getPeriodStart(period, state.getToday());
    const { metric, target } = findChallengeTarget(group.rules, period, startDate);
    const { scores } = scoreMember(group, userId, startDate);
    const verifiedValue = sumBy(scores, (score) => getMetricValue(score, metric));
    return {
      id: group.id,
      groupId: group.id,
      period,
      metric,
      target,
      startsAt: toOpenDay(startDate).start,
      endsAt: toOpenDay(getNextPeriodStart(period, startDate)).start,
      verifiedValue,
      status: getChallengeStatus(verifiedValue >= target, false),
      completedAt: verifiedValue >= target ? state.getNow() : null,
      isWarmUp: scores[0]?.date !== startDate,
    };
  }

  function rankMembers(group: FakeGroup, firstDate: string) {
    const rows = [...group.joinedAtByUserId.keys()].map((userId) => {
      const { scores, streak } = scoreMember(group, userId, firstDate);
      const { displayName } = state.users.get(userId)!;
      return {
        userId,
        displayName,
        points: sumBy(scores, (score) => score.points),
        streak: streak.current,
        ...sumSamples(scores),
        hasWeeklyPoints: scores.some((score) => score.completesWeekly),
        previousRank: null,
        goalPercent: null,
        isAway: false,
        team: null,
      };
    });
    return rankByPoints(rows);
  }

  function listSources(userId: string, date: string, installationId?: string) {
    return listStoredSources(
      [...records.values()].filter((record) => record.userId === userId && record.date === date),
      installationId,
    );
  }

  function storeRecord(
    userId: string,
    record: VerifiedRecord & { id: string; date: string },
    installationId: string | null,
  ) {
    const { id, source, date, samples } = record;
    const rejectReason = findRejectReason(
      { ...record, submittedAt: state.clock.now() },
      {
        day: toDayWindow(toOpenDay(date)),
        weekEnd: Date.parse(getWeekEnd(date)) + DAY_MS,
        isCoveredByChallenge: listOpenDates(userId).includes(date),
        verifiedRecords: listVerifiedRecords(userId, date).filter((other) => other.id !== id),
      },
    );
    const verdict = rejectReason ? 'rejected' : 'verified';
    const evidence: Evidence = {
      id,
      source,
      date,
      ...sumSamples(samples),
      submittedAt: state.getNow(),
      verdict,
      rejectReason,
    };
    records.set(id, { ...record, ...evidence, userId, installationId });
    for (const { id: groupId, joinedAtByUserId } of state.groups.values()) {
      if (rejectReason || !joinedAtByUserId.has(userId)) continue;
      emitter.sendToRoom(groupId, () => ({ type: 'leaderboard.changed', data: { groupId } }));
    }
    return evidence;
  }

  addRoute(evidenceRoutes.listOpenDays, ({ viewer, query }) => ({
    now: state.getNow(),
    days: listOpenDates(viewer.id).map((date) => ({
      ...toOpenDay(date),
      ...describeStoredDay(
        listSources(viewer.id, date, query.installationId),
        query.knownChecksums,
      ),
    })),
    closedDays: [],
  }));

  addRoute(evidenceRoutes.listStoredSamples, ({ viewer, query }) => ({
    sources: listSources(viewer.id, query.date, query.installationId),
  }));

  addRoute(evidenceRoutes.syncHealth, ({ viewer, body }) => ({
    evidence: body.records.map((record) =>
      storeRecord(viewer.id, { ...record, source: 'health_store' }, body.installationId),
    ),
  }));

  addRoute(evidenceRoutes.submitEvidence, ({ viewer, body }) => {
    const samples = body.samples.map((sample) => ({
      ...sample,
      start: Date.parse(sample.start),
      end: Date.parse(sample.end),
    }));
    const record = {
      ...body,
      deviceSource: samples[0]!.deviceSource,
      samples,
      span: getSpan(samples),
    };
    emitter.sendToUser(viewer.id, {
      type: 'verdict.ready',
      data: storeRecord(viewer.id, record, null),
    });
    return { id: body.id, verdict: 'pending' };
  });

  addRoute(evidenceRoutes.getEvidence, ({ viewer, params }) => {
    const record = records.get(params.id);
    return record?.userId === viewer.id ? record : rejectRequest(404, 'not_found');
  });

  addRoute(scoreRoutes.getChallenges, ({ viewer, params }) => {
    const group = state.getGroup(params.id, viewer);
    const { scores, streak } = scoreMember(group, viewer.id, state.getToday());
    return {
      ...scores[0]!,
      points: calculateDayPoints(scores[0]!),
      daily: getChallenge(group, viewer.id, 'daily'),
      weekly: getChallenge(group, viewer.id, 'weekly'),
      streak,
    };
  });
  addRoute(scoreRoutes.getLeaderboard, ({ viewer, params, query }) => {
    const group = state.getGroup(params.id, viewer);
    const today = state.getToday();
    const championship = [...state.seasons.values()].find(
      (season) => season.groupId === group.id && season.type === 'championship',
    );
    const firstDate = { today, week: getWeekStart(today), season: championship?.startDate }[
      query.period
    ];
    return { rows: firstDate ? rankMembers(group, firstDate) : [] };
  });

  function getVerifiedSteps(userId: string, date: string) {
    return calculateVerifiedTotals(listVerifiedRecords(userId, date)).steps;
  }

  return { rankMembers, getVerifiedSteps };
}
