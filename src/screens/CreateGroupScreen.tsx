import { useMutation } from '@tanstack/react-query';
import { groupNameSchema, type TargetsInput } from '@wayfellow/core/contracts/groups';
import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ErrorCallout } from '@/components/Callout';
import { DiscardGuard } from '@/components/DiscardGuard';
import { FormField } from '@/components/FormField';
import { Page } from '@/components/Page';
import { Section } from '@/components/Section';
import { activateGroup } from '@/features/groups/activateGroup';
import { DraftPhotoField } from '@/features/groups/create/DraftPhotoField';
import { TargetField } from '@/features/groups/targets/TargetField';
import {
  createTargetsFormSchema,
  getDefaultTypedTarget,
} from '@/features/groups/targets/targetsForm';
import { VisibilityNotice } from '@/features/groups/VisibilityNotice';
import { useAccount, useServices, useUser } from '@/hooks/appContext';
import { createFormResolver } from '@/lib/formResolver';
import { createGroup, setGroupPhoto } from '@/queries/groupWrites';
import type { Photo } from '@/services/photos';
import { showToast } from '@/store/toastStore';

export function CreateGroupScreen(): ReactElement {
  const { t } = useTranslation('groups');
  const { distanceUnits } = useUser();
  const account = useAccount();
  const services = useServices();
  // One id for every attempt, so that a retry after a lost response makes no second group.
  const [groupId] = useState(services.createId);
  const [draftPhoto, setDraftPhoto] = useState<Photo | null>(null);
  const form = useForm({
    resolver: createFormResolver(
      createTargetsFormSchema(distanceUnits).extend({ name: groupNameSchema }),
    ),
    defaultValues: {
      name: '',
      daily: getDefaultTypedTarget('daily', 'steps', distanceUnits),
      weekly: getDefaultTypedTarget('weekly', 'steps', distanceUnits),
    },
  });
  const creation = useMutation({
    async mutationFn(values: TargetsInput & { name: string }) {
      activateGroup(account, await createGroup(account, { id: groupId, ...values }));
      if (!draftPhoto) return;
      await setGroupPhoto(account, services, groupId, draftPhoto).catch(() =>
        showToast(t('create.pictureFailed'), true),
      );
    },
  });
  const hasChanges = form.formState.isDirty || draftPhoto !== null;

  return (
    <Page
      title={t('createAction')}
      footer={
        <>
          <ErrorCallout error={creation.error} />
          <Button
            label={t('create.submit')}
            isBusy={creation.isPending}
            onPress={form.handleSubmit((values) => creation.mutate(values))}
          />
        </>
      }
    >
      <DraftPhotoField photo={draftPhoto} onChange={setDraftPhoto} />
      <FormField
        control={form.control}
        name="name"
        label={t('nameLabel')}
        placeholder={t('create.namePlaceholder')}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <VisibilityNotice />
      <Section title={t('targets.title')}>
        <FormProvider {...form}>
          <TargetField period="daily" />
          <TargetField period="weekly" />
        </FormProvider>
      </Section>
      {creation.isSuccess ? (
        <Redirect href={`/group/${groupId}/invite?isNew=true`} />
      ) : (
        <DiscardGuard hasChanges={hasChanges} save={creation} />
      )}
    </Page>
  );
}
