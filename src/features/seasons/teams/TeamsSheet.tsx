import { useMutation } from '@tanstack/react-query';
import type { NewTeam, StepAverage } from '@wayfellow/core/contracts/teams';
import { calculateMeanSteps } from '@wayfellow/core/teams/balance';
import {
  assignMembers,
  listLineupMembers,
  MAX_TEAM_COUNT,
  MIN_TEAM_COUNT,
} from '@wayfellow/core/teams/lineup';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ErrorCallout } from '@/components/Callout';
import { Column } from '@/components/Flex';
import { QueryView } from '@/components/QueryView';
import { Sheet } from '@/components/Sheet';
import { useStepAverages } from '@/hooks/queries';
import { formatSteps } from '@/lib/format';
import { space } from '@/theme';
import { CountPicker } from '../CountPicker';
import { DraftTeamCard } from './DraftTeamCard';
import { useTeamsForm, type TeamsFormOptions } from './useTeamsForm';

interface TeamsSheetProps extends TeamsFormOptions {
  groupId: string;
  submitLabel: string;
  /** Offers to submit null, for no teams. */
  isRemovable?: boolean;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onSubmit(teams: NewTeam[] | null): unknown;
  onClose(): void;
}

function TeamsEditor({
  members,
  submitLabel,
  isRemovable,
  onSubmit,
  onClose,
  ...formOptions
}: TeamsSheetProps & { members: StepAverage[] }): ReactElement {
  const { t } = useTranslation('teams');
  const editor = useTeamsForm(members, formOptions);
  const { form, teams } = editor;
  const submission = useMutation({
    mutationFn: async (newTeams: NewTeam[] | null) => onSubmit(newTeams),
    onSuccess: () => onClose(),
  });
  const memberIds = members.map(({ userId }) => userId);
  const averages = teams.flatMap(
    (team) => calculateMeanSteps(listLineupMembers(team, members)) ?? [],
  );
  const gapSteps = Math.round(Math.max(...averages) - Math.min(...averages));

  return (
    <Sheet title={t('title')} hasChanges={form.formState.isDirty} onClose={onClose}>
      <CountPicker
        count={teams.length}
        min={MIN_TEAM_COUNT}
        max={MAX_TEAM_COUNT}
        labels={{
          title: t('editor.count'),
          count: t('editor.teamCount', { count: teams.length }),
          decrease: t('editor.fewer'),
          increase: t('editor.more'),
        }}
        onChange={editor.setTeamCount}
      />
      <Column gap={space.x2}>
        <Button
          label={t('editor.balance')}
          icon="shuffle"
          variant="tinted"
          isCompact
          onPress={editor.balanceMembers}
        />
        <AppText variant="note" tone="textMuted">
          {t('editor.hint')}
        </AppText>
        {averages.length > 1 && (
          <AppText variant="noteStrong" aria-live="polite">
            {gapSteps === 0 ? t('editor.noGap') : t('editor.gap', { steps: formatSteps(gapSteps) })}
          </AppText>
        )}
      </Column>
      {teams.map((team, index) => (
        <DraftTeamCard key={index} editor={editor} team={team} groupMembers={members} />
      ))}
      <AppText variant="note" tone="textMuted">
        {t('editor.deadline')}
      </AppText>
      <ErrorCallout error={submission.error} />
      <Button
        label={submitLabel}
        isBusy={submission.isPending}
        onPress={form.handleSubmit((values) =>
          submission.mutate(assignMembers(values.teams, memberIds)),
        )}
      />
      {isRemovable && (
        <Button
          label={t('editor.remove')}
          variant="plain"
          isCompact
          isDisabled={submission.isPending}
          onPress={() => submission.mutate(null)}
        />
      )}
    </Sheet>
  );
}

export function TeamsSheet(props: TeamsSheetProps): ReactElement {
  const { t } = useTranslation('teams');
  const query = useStepAverages(props.groupId);
  // A copy from an earlier visit would give an outdated balance, so the editor waits for the request.
  const members = query.isFetchedAfterMount ? query.data : undefined;
  if (members) return <TeamsEditor {...props} members={members} />;
  return (
    <Sheet title={t('title')} onClose={props.onClose}>
      <QueryView query={{ ...query, data: undefined }}>{() => null}</QueryView>
    </Sheet>
  );
}
