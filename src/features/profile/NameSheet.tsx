import { useMutation } from '@tanstack/react-query';
import { displayNameSchema } from '@wayfellow/core/contracts/accounts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { ErrorCallout } from '@/components/Callout';
import { FormField } from '@/components/FormField';
import { Sheet } from '@/components/Sheet';
import { useAccount, useUser } from '@/hooks/appContext';
import { createFormResolver } from '@/lib/formResolver';
import { showToast } from '@/store/toastStore';

const nameFormSchema = z.object({ displayName: displayNameSchema });

export function NameSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { profile } = useAccount();
  const { displayName } = useUser();
  const { control, handleSubmit, formState } = useForm({
    resolver: createFormResolver(nameFormSchema),
    defaultValues: { displayName },
  });
  const rename = useMutation({
    mutationFn: profile.update,
    onSuccess() {
      showToast(t('identity.nameSaved'));
      onClose();
    },
  });
  const submitForm = handleSubmit((changes) => rename.mutate(changes));

  return (
    <Sheet title={t('identity.editName')} hasChanges={formState.isDirty} onClose={onClose}>
      <FormField
        control={control}
        name="displayName"
        label={t('identity.nameLabel')}
        hint={t('identity.nameHint')}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorCallout error={rename.error} />
      <Button label={t('common:actions.save')} isBusy={rename.isPending} onPress={submitForm} />
    </Sheet>
  );
}
