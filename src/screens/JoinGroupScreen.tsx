import { useMutation } from '@tanstack/react-query';
import { inviteCodeSchema, parseInviteCode } from '@wayfellow/core/inviteCode';
import { getStringAsync } from 'expo-clipboard';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { CodeField } from '@/components/CodeField';
import { Column } from '@/components/Flex';
import { Page } from '@/components/Page';
import { activateGroup } from '@/features/groups/activateGroup';
import { InvitePreviewCard } from '@/features/groups/invite/InvitePreviewCard';
import { useInviteDraft } from '@/features/groups/invite/useInviteDraft';
import { VisibilityNotice } from '@/features/groups/VisibilityNotice';
import { useAccount } from '@/hooks/appContext';
import { useRequestFieldError } from '@/hooks/useRequestFieldError';
import { createFormResolver } from '@/lib/formResolver';
import { joinGroup } from '@/queries/groupWrites';
import { showErrorToast, showToast } from '@/store/toastStore';
import { space } from '@/theme';

const joinFormSchema = z.object({ code: inviteCodeSchema });

export function JoinGroupScreen(): ReactElement {
  const { t } = useTranslation('groups');
  const params = useLocalSearchParams<{ code?: string }>();
  const account = useAccount();
  const form = useForm({
    resolver: createFormResolver(joinFormSchema),
    values: { code: params.code ?? '' },
  });
  const codeText = useWatch({ control: form.control, name: 'code' });
  const completeCode = inviteCodeSchema.safeParse(codeText).data;
  useInviteDraft(codeText);

  const showCodeError = useRequestFieldError(form, 'code');
  const joinRequest = useMutation({
    mutationFn: (code: string) => joinGroup(account, code),
    onSuccess: (group) => activateGroup(account, group),
  });

  const submitCode = form.handleSubmit(({ code }) =>
    joinRequest.mutate(code, {
      onSuccess: (group) => router.replace(`/group/${group.id}`),
      onError: showCodeError,
    }),
  );

  async function pasteInvite(): Promise<void> {
    const code = parseInviteCode(await getStringAsync());
    if (code) form.setValue('code', code, { shouldValidate: true });
    else showToast(t('join.nothingToPaste'), true);
  }

  return (
    <Page
      title={t('join.title')}
      footer={
        <Button label={t('join.submit')} isBusy={joinRequest.isPending} onPress={submitCode} />
      }
    >
      <AppText tone="textMuted">{t('join.intro')}</AppText>
      <Column gap={space.x3}>
        <CodeField
          control={form.control}
          name="code"
          label={t('join.codeLabel')}
          hint={t('join.codeHint')}
          autoCapitalize="characters"
          autoComplete="off"
          autoFocus={params.code === undefined}
          onSubmitEditing={() => submitCode()}
        />
        {completeCode && (
          <InvitePreviewCard key={completeCode} code={completeCode} onRejected={showCodeError} />
        )}
        <Button
          label={t('join.paste')}
          icon="clipboard-outline"
          variant="tinted"
          isCompact
          onPress={() => pasteInvite().catch(showErrorToast)}
        />
      </Column>
      <VisibilityNotice />
    </Page>
  );
}
