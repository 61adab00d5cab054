import { useMutation } from '@tanstack/react-query';
import { displayNameSchema } from '@wayfellow/core/contracts/accounts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { useAccount } from '@/hooks/appContext';
import { useRequestFieldError } from '@/hooks/useRequestFieldError';
import { createFormResolver } from '@/lib/formResolver';
import { getDefaultUnits } from './defaultUnits';
import { StepPage } from './StepPage';

const nameFormSchema = z.object({ displayName: displayNameSchema });

export function NameStep(): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const { profile } = useAccount();
  const form = useForm({
    resolver: createFormResolver(nameFormSchema),
    defaultValues: { displayName: '' },
  });
  const update = useMutation({
    mutationFn: (displayName: string) => profile.update({ displayName, ...getDefaultUnits() }),
    onError: useRequestFieldError(form, 'displayName'),
  });
  const submitName = form.handleSubmit(({ displayName }) => update.mutate(displayName));

  return (
    <StepPage
      step="name"
      eyebrow={t('name.eyebrow')}
      title={t('name.title')}
      intro={t('name.intro')}
      footer={
        <Button
          label={t('common:actions.continue')}
          isBusy={update.isPending}
          onPress={submitName}
        />
      }
    >
      <FormField
        control={form.control}
        name="displayName"
        label={t('name.label')}
        hint={t('name.hint')}
        autoComplete="given-name"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submitName()}
      />
    </StepPage>
  );
}
