import { useMutation } from '@tanstack/react-query';
import { accountRoutes } from '@wayfellow/core/contracts/accounts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { StepPage } from '@/features/onboarding/StepPage';
import { useClient } from '@/hooks/appContext';
import { useRequestFieldError } from '@/hooks/useRequestFieldError';
import { createFormResolver } from '@/lib/formResolver';

export function EmailScreen(): ReactElement {
  const { t } = useTranslation('onboarding');
  const client = useClient();
  const form = useForm({
    resolver: createFormResolver(accountRoutes.requestCode.body),
    defaultValues: { email: '' },
  });
  const codeRequest = useMutation({
    mutationFn: (email: string) => client.requestCode(email),
    onSuccess: (_result, email) =>
      router.navigate({ pathname: '/welcome/code', params: { email } }),
    onError: useRequestFieldError(form, 'email'),
  });
  const submitEmail = form.handleSubmit(({ email }) => codeRequest.mutate(email));

  return (
    <StepPage
      step="email"
      eyebrow={t('email.eyebrow')}
      title={t('email.title')}
      intro={t('email.intro')}
      footer={
        <Button label={t('email.submit')} isBusy={codeRequest.isPending} onPress={submitEmail} />
      }
    >
      <FormField
        control={form.control}
        name="email"
        label={t('email.label')}
        hint={t('email.hint')}
        placeholder={t('email.placeholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={() => submitEmail()}
      />
    </StepPage>
  );
}
