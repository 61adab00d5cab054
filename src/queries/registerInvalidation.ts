import { registerFeedSummaryInvalidation } from './feedSummaries';
import { registerGoalInvalidation } from './goals';
import { registerGroupInvalidation } from './groups';
import { registerJourneyInvalidation } from './journeys';
import { registerMotivationInvalidation } from './motivation';
import { registerOverviewInvalidation } from './overview';
import { registerPinInvalidation } from './pinnedMessage';
import { registerProfilePhotoInvalidation } from './profilePhotos';
import type { QueryContext } from './queryContext';
import { refreshQueries } from './refreshQueries';
import { registerScoreInvalidation } from './scores';

/** The subscriptions end with the account, which owns every object that they attach to. */
export function registerInvalidation(context: QueryContext): void {
  context.socket.subscribe('resync', () => refreshQueries(context.queryClient, []));
  registerGroupInvalidation(context);
  registerScoreInvalidation(context);
  registerGoalInvalidation(context);
  registerFeedSummaryInvalidation(context);
  registerOverviewInvalidation(context);
  registerPinInvalidation(context);
  registerProfilePhotoInvalidation(context);
  registerMotivationInvalidation(context);
  registerJourneyInvalidation(context);
}
