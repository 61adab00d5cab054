import { useMutation } from '@tanstack/react-query';
import { groupNameSchema } from '@wayfellow/core/contracts/groups';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { ErrorCallout } from '@/components/Callout';
import { FormField } from '@/components/FormField';
import { Sheet } from '@/components/Sheet';
import { useAccount } from '@/hooks/appContext';
import { createFormResolver } from '@/lib/formResolver';
import { updateGroup } from '@/queries/groupWrites';
import type { GroupSheetProps } from './groupSheetProps';

const renameFormSchema = z.object({ name: groupNameSchema });

export function RenameSheet({ group, onClose }: GroupSheetProps): ReactElement {
  const { t } = useTranslation(['groups', 'common']);
  const account = useAccount();
  const form = useForm({
    resolver: createFormResolver(renameFormSchema),
    defaultValues: { name: group.name },
  });
  const renaming = useMutation({
    mutationFn: (name: string) => updateGroup(account, group.id, { name }),
    onSuccess: onClose,
  });
  const submitName = form.handleSubmit(({ name }) => renaming.mutate(name));

  return (
    <Sheet title={t('settings.rename')} onClose={onClose} hasChanges={form.formState.isDirty}>
      <FormField
        control={form.control}
        name="name"
        label={t('nameLabel')}
        autoCapitalize="words"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submitName()}
      />
      <ErrorCallout error={renaming.error} />
      <Button label={t('common:actions.save')} isBusy={renaming.isPending} onPress={submitName} />
    </Sheet>
  );
}
