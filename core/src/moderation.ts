import type { OwnerAction, ReportCase } from './contracts/safety';
import { DAY_MS } from './dates';

export const AUTO_HIDE_REPORTER_COUNT = 3;
export const OWNER_REVIEW_TIMEOUT_MS = DAY_MS;
export const CASE_LIFETIME_MS = 90 * DAY_MS;

export type Reviewer = 'owner' | 'moderator';
export type Decision = Exclude<OwnerAction, 'escalate'> | 'suspend';
export type CaseStatus = 'open' | 'actioned' | 'dismissed';
export type EscalationCause = 'owner_request' | 'auto_hidden' | 'overdue' | 'about_owner';

/** Who hid a reported message; null while it is visible. */
export type HiddenBy = Reviewer | 'reports' | null;

export interface CaseState {
  status: CaseStatus;
  hiddenBy: HiddenBy;
}

function getHiddenBy(current: HiddenBy, reviewer: Reviewer, decision: Decision): HiddenBy {
  if (decision === 'restore') return null;
  // Dismissing undoes the reports' own effect, and not a reviewer's decision.
  if (decision === 'dismiss') return current === 'reports' ? null : current;
  return reviewer;
}

/** An owner's decision applies in the group at once, but only a moderator closes an escalated case. */
export function getStateAfterDecision(
  current: CaseState & { hasMessage: boolean; isEscalated: boolean },
  reviewer: Reviewer,
  decision: Decision,
): CaseState {
  const closedStatus = decision === 'restore' || decision === 'dismiss' ? 'dismissed' : 'actioned';
  return {
    status: reviewer === 'owner' && current.isEscalated ? current.status : closedStatus,
    hiddenBy: current.hasMessage ? getHiddenBy(current.hiddenBy, reviewer, decision) : null,
  };
}

/** Expiry changes nothing in the feed. What reports hid passes to the moderators, who can restore it. */
export function getStateAfterExpiry(hiddenBy: HiddenBy): CaseState {
  if (hiddenBy === null) return { status: 'dismissed', hiddenBy };
  return { status: 'actioned', hiddenBy: hiddenBy === 'reports' ? 'moderator' : hiddenBy };
}

export function listOwnerActions(
  { message, profilePhotoUrl, target, isEscalated }: ReportCase,
  isOpen: boolean,
): OwnerAction[] {
  if (!isOpen) return ['restore'];
  const actions: OwnerAction[] =
    message && !message.erased ? ['hide', message.hidden ? 'restore' : 'dismiss'] : ['dismiss'];
  if (!message && profilePhotoUrl) actions.unshift('hide');
  if (!isEscalated) actions.push('escalate');
  if (target?.isMember) actions.push('remove');
  return actions;
}
