import { zodResolver } from '@hookform/resolvers/zod';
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
import { useServices, useUser } from '@/lib/appContext';
import type { Photo } from '@/services/photos';
import { showToast } from '@/store/toastStore';
import { TargetField } from '../targets/TargetField';
import { createTargetsFormSchema, getDefaultTypedTarget } from '../targets/targetsForm';
import { useGroupActions } from '../useGroupActions';
import { VisibilityNotice } from '../VisibilityNotice';
import { DraftPhotoField } from './DraftPhotoField';

export function CreateGroupScreen(): ReactElement {
  const { t } = useTranslation('groups');
  const { units } = useUser();
  const { createGroup, setPhoto } = useGroupActions();
  // One id for every attempt, so that a retry after a lost reply makes no second group.
  const [groupId] = useState(useServices().createId);
  const [draftPhoto, setDraftPhoto] = useState<Photo | null>(null);
  const form = useForm({
    resolver: zodResolver(createTargetsFormSchema(units).extend({ name: groupNameSchema })),
    defaultValues: {
      name: '',
      daily: getDefaultTypedTarget('daily', 'steps', units),
      weekly: getDefaultTypedTarget('weekly', 'steps', units),
    },
  });
  const creation = useMutation({
    async mutationFn(values: TargetsInput & { name: string }) {
      await createGroup({ id: groupId, ...values });
      if (!draftPhoto) return;
      await setPhoto(groupId, draftPhoto).catch(() => showToast(t('create.pictureFailed'), true));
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
        <DiscardGuard hasChanges={hasChanges} />
      )}
    </Page>
  );
}
