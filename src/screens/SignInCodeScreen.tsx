import { useMutation } from '@tanstack/react-query';
import { signInCodeSchema } from '@wayfellow/core/contracts/accounts';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { ErrorCallout } from '@/components/Callout';
import { CodeField } from '@/components/CodeField';
import { StepPage } from '@/features/onboarding/StepPage';
import { useClient } from '@/hooks/appContext';
import { useRequestFieldError } from '@/hooks/useRequestFieldError';
import { createFormResolver } from '@/lib/formResolver';
import { showToast } from '@/store/toastStore';

const codeFormSchema = z.object({ code: signInCodeSchema });

function SignInCodeForm({ email }: { email: string }): ReactElement {
  const { t } = useTranslation('onboarding');
  const client = useClient();
  const form = useForm({
    resolver: createFormResolver(codeFormSchema),
    defaultValues: { code: '' },
  });
  const sessionRequest = useMutation({
    mutationFn: (code: string) => client.signIn(email, code),
    onError: useRequestFieldError(form, 'code'),
  });
  const codeRequest = useMutation({
    mutationFn: () => client.requestCode(email),
    onSuccess() {
      form.reset();
      showToast(t('code.resent'));
    },
  });
  const submitCode = form.handleSubmit(({ code }) => sessionRequest.mutate(code));

  return (
    <StepPage
      step="code"
      eyebrow={t('email.eyebrow')}
      title={t('code.title')}
      intro={t('code.intro', { email })}
      footer={
        <Button label={t('code.submit')} isBusy={sessionRequest.isPending} onPress={submitCode} />
      }
    >
      <CodeField
        control={form.control}
        name="code"
        label={t('code.label')}
        hint={t('code.hint')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => submitCode()}
      />
      <ErrorCallout error={codeRequest.error} />
      <Button
        label={t('code.resend')}
        variant="plain"
        isCompact
        isBusy={codeRequest.isPending}
        onPress={() => codeRequest.mutate()}
      />
    </StepPage>
  );
}

export function SignInCodeScreen(): ReactElement {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return email ? <SignInCodeForm email={email} /> : <Redirect href="/welcome/email" />;
}
