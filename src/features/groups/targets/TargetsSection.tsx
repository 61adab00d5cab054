import type { ChallengePeriod } from '@wayfellow/core/challenges';
import type { Group, GroupTargets } from '@wayfellow/core/contracts/groups';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuLink, MenuRow } from '@/components/Menu';
import { QueryView } from '@/components/QueryView';
import { Section } from '@/components/Section';
import { useUser } from '@/hooks/appContext';
import { useTargets } from '@/hooks/queries';
import { formatDate, formatMetricValue } from '@/lib/format';
import { TargetsSheet } from './TargetsSheet';

export function TargetsSection({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation('groups');
  const { distanceUnits } = useUser();
  const targetsQuery = useTargets(group.id);
  const [isEditing, setIsEditing] = useState(false);

  function describeSchedule(schedule: GroupTargets[ChallengePeriod]): string {
    const current = formatMetricValue(
      schedule.current.target,
      schedule.current.metric,
      distanceUnits,
    );
    const upcoming = formatMetricValue(
      schedule.upcoming.target,
      schedule.upcoming.metric,
      distanceUnits,
    );
    if (current === upcoming) return current;
    const date = formatDate(schedule.upcomingFrom, 'medium');
    return t('targets.withUpcoming', { current, upcoming, date });
  }

  return (
    <Section title={t('targets.title')}>
      <QueryView query={targetsQuery}>
        {(targets) => (
          <>
            <MenuGroup>
              <MenuRow
                icon="sunny"
                tone="distance"
                label={t('targets.daily')}
                detail={describeSchedule(targets.daily)}
              />
              <MenuRow
                icon="calendar"
                tone="distance"
                label={t('targets.weekly')}
                detail={describeSchedule(targets.weekly)}
              />
              {group.role === 'owner' && (
                <MenuLink
                  icon="options"
                  label={t('targets.change')}
                  onPress={() => setIsEditing(true)}
                />
              )}
            </MenuGroup>
            {isEditing && (
              <TargetsSheet
                groupId={group.id}
                targets={targets}
                onClose={() => setIsEditing(false)}
              />
            )}
          </>
        )}
      </QueryView>
    </Section>
  );
}
