import { useSyncExternalStore, type ReactElement } from 'react';
import { QUIET_END_HOUR, QUIET_START_HOUR } from '@/client/notifications/noticeTimes';
import { AppText } from '@/components/AppText';
import { BrandMark } from '@/components/BrandMark';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Flex';
import { Tappable } from '@/components/Tappable';
import { formatDate, formatTime, toLocalDate } from '@/lib/format';
import type { Notice, ScheduledNotice } from '@/services/pushService';
import { radii, space, usePalette } from '@/theme';
import { requestBackgroundSync } from '../phone/devBackgroundSync';
import { scheduledNoticesState, shownNoticesState, tapNotice } from '../phone/devPushService';

const MAX_LISTED_NOTICES = 4;

function ShownNotice({ notice }: { notice: Notice }): ReactElement {
  const palette = usePalette();
  return (
    <Tappable
      aria-label={`Open notice: ${notice.title}`}
      onPress={() => tapNotice(notice)}
      style={{ backgroundColor: palette.fill, borderRadius: radii.field, padding: space.x3 }}
    >
      <Row gap={space.x3}>
        <BrandMark size={34} />
        <Column fills>
          <AppText variant="smallStrong">{notice.title}</AppText>
          <AppText variant="note" tone="textMuted">
            {notice.body}
          </AppText>
        </Column>
      </Row>
    </Tappable>
  );
}

function describeSchedule(notices: readonly ScheduledNotice[]): string {
  const showAt = notices[0]?.showAt;
  if (showAt === undefined) return 'Nothing is scheduled.';
  const date = formatDate(toLocalDate(showAt), 'medium');
  return `${notices.length} scheduled; the next on ${date} at ${formatTime(showAt)}.`;
}

/** The dev panel's list of shown and scheduled notices. */
export function NoticeTray(): ReactElement {
  const shownNotices = useSyncExternalStore(shownNoticesState.subscribe, shownNoticesState.get);
  const scheduledNotices = useSyncExternalStore(
    scheduledNoticesState.subscribe,
    scheduledNoticesState.get,
  );

  return (
    <Column gap={space.x2}>
      {shownNotices.slice(0, MAX_LISTED_NOTICES).map((notice) => (
        <ShownNotice key={notice.id} notice={notice} />
      ))}
      <AppText variant="note" tone="textMuted">
        {describeSchedule(scheduledNotices)} Nothing is shown from {QUIET_START_HOUR}:00 to{' '}
        {QUIET_END_HOUR}:00.
      </AppText>
      <Button
        label="Run background sync"
        icon="moon"
        variant="tinted"
        onPress={requestBackgroundSync}
        isCompact
      />
    </Column>
  );
}
