import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuLink } from '@/components/Menu';
import { useHealthState } from '@/hooks/useHealthSync';
import { getSourceLabel } from '@/services/healthSourceName';
import { openStepSources } from './healthAccess';

/** Names the reason why steps may be missing although access is granted, and leads to the help. */
export function HealthIssueLink({
  includesBackground,
}: {
  includesBackground?: boolean;
}): ReactElement | null {
  const { t } = useTranslation('health');
  const activity = useHealthState((state) => state.activity);
  const lacksBackground = useHealthState((state) =>
    state.missingPermissions.includes('background'),
  );

  function describeIssue(): string | undefined {
    if (activity?.isEmpty) return t('issues.empty');
    const inactiveSource = activity?.sources.find(({ isInactive }) => isInactive);
    if (inactiveSource)
      return t('issues.inactive', { source: getSourceLabel(inactiveSource.name) });
    return includesBackground && lacksBackground ? t('issues.background') : undefined;
  }

  const issue = describeIssue();
  if (issue === undefined) return null;
  return (
    <MenuGroup>
      <MenuLink
        icon="help-circle"
        label={issue}
        detail={t('sources.title')}
        onPress={openStepSources}
      />
    </MenuGroup>
  );
}
