import { useMutation } from '@tanstack/react-query';
import type { ChallengePeriod } from '@wayfellow/core/challenges';
import type { GroupTargets, TargetsInput } from '@wayfellow/core/contracts/groups';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ErrorCallout } from '@/components/Callout';
import { Sheet } from '@/components/Sheet';
import { useAccount, useUser } from '@/hooks/appContext';
import { formatDate } from '@/lib/format';
import { createFormResolver } from '@/lib/formResolver';
import { updateTargets } from '@/queries/groupWrites';
import { showToast } from '@/store/toastStore';
import { TargetField } from './TargetField';
import { createTargetsFormSchema, toTypedTarget } from './targetsForm';

interface TargetsSheetProps {
  groupId: string;
  targets: GroupTargets;
  onClose(): void;
}

export function TargetsSheet({ groupId, targets, onClose }: TargetsSheetProps): ReactElement {
  const { t } = useTranslation(['groups', 'common']);
  const { distanceUnits } = useUser();
  const account = useAccount();
  const defaultValues = {
    daily: toTypedTarget(targets.daily.upcoming, distanceUnits),
    weekly: toTypedTarget(targets.weekly.upcoming, distanceUnits),
  };
  const form = useForm({
    resolver: createFormResolver(createTargetsFormSchema(distanceUnits)),
    defaultValues,
  });

  function isEdited(period: ChallengePeriod): boolean {
    const { metric, target } = form.getValues(period);
    return metric !== defaultValues[period].metric || target !== defaultValues[period].target;
  }

  const update = useMutation({
    // A distance is rounded for display, so sending an unedited one back could change it.
    mutationFn: ({ daily, weekly }: TargetsInput) =>
      updateTargets(account, groupId, {
        daily: isEdited('daily') ? daily : undefined,
        weekly: isEdited('weekly') ? weekly : undefined,
      }),
    onSuccess() {
      showToast(t('targets.saved'));
      onClose();
    },
  });

  function getHint(period: ChallengePeriod): string {
    return t('targets.appliesFrom', { date: formatDate(targets[period].upcomingFrom, 'long') });
  }

  return (
    <Sheet title={t('targets.change')} onClose={onClose} hasChanges={form.formState.isDirty}>
      <FormProvider {...form}>
        <TargetField period="daily" hint={getHint('daily')} />
        <TargetField period="weekly" hint={getHint('weekly')} />
      </FormProvider>
      <ErrorCallout error={update.error} />
      <Button
        label={t('common:actions.save')}
        isBusy={update.isPending}
        onPress={form.handleSubmit((values) => update.mutate(values))}
      />
    </Sheet>
  );
}
