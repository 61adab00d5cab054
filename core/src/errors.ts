export type ErrorCode =
  | 'author_only'
  | 'birth_date_required'
  | 'birth_date_set'
  | 'code_invalid'
  | 'conflict'
  | 'consent_required'
  | 'forbidden'
  | 'goal_locked'
  | 'goal_required'
  | 'group_full'
  | 'id_taken'
  | 'image_unreadable'
  | 'internal'
  | 'invalid'
  | 'invite_expired'
  | 'invite_invalid'
  | 'invite_replaced'
  | 'join_refused'
  | 'mail_rejected'
  | 'mail_unavailable'
  | 'member_blocked'
  | 'not_a_member'
  | 'not_found'
  | 'owner_only'
  | 'rate_limited'
  | 'reaction_refused'
  | 'results_final'
  | 'season_begun'
  | 'season_ended'
  | 'season_length_fixed'
  | 'season_overlap'
  | 'status_changed'
  | 'suspended'
  | 'teams_fixed'
  | 'too_large'
  | 'too_many_groups'
  | 'too_many_sources'
  | 'unauthorized'
  | 'unavailable'
  | 'under_age'
  | 'unreadable';

/** Values of `params.reason`, which narrows a code that has several causes. */
export type ErrorReason =
  | 'away_in_past'
  | 'away_length'
  | 'block_self'
  | 'case_closed'
  | 'cheer_self'
  | 'code_attempts_exhausted'
  | 'daily_quota'
  | 'date_before_goal'
  | 'date_in_future'
  | 'date_nonexistent'
  | 'date_outside_season'
  | 'day_not_started'
  | 'day_format'
  | 'month_format'
  | 'year_format'
  | 'email_format'
  | 'email_too_long'
  | 'goal_range'
  | 'weight_range'
  | 'group_id_taken'
  | 'image_id_taken'
  | 'image_pixel_limit'
  | 'image_unavailable'
  | 'invite_format'
  | 'invite_too_long'
  | 'name_reserved'
  | 'report_self'
  | 'season_start_in_past'
  | 'season_start_too_late'
  | 'sign_in_code_format'
  | 'step_goal_range'
  | 'target_distance_format'
  | 'target_range'
  | 'target_steps_format'
  | 'team_member_unknown'
  | 'team_name_taken'
  | 'text_empty'
  | 'text_too_long'
  | 'text_too_short'
  | 'text_unstorable'
  | 'time_zone_unknown';

/** The values that an error's text needs. Never a weight, and never text that a member typed. */
export interface ErrorParams {
  reason?: ErrorReason;
  [name: string]: string | number | undefined;
}

/** Options for a zod refinement: a technical `message`, and the `params` that the app words. */
export function createIssue(
  message: string,
  params: ErrorParams,
): { message: string; params: ErrorParams; abort: true } {
  return { message, params, abort: true };
}
