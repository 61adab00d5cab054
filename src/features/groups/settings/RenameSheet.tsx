import { zodResolver } from '@hookform/resolvers/zod';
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
import { useGroupActions } from '../useGroupActions';
import type { GroupSheetProps } from './groupSheetProps';

const renameFormSchema = z.object({ name: groupNameSchema });

export function RenameSheet({ group, onClose }: GroupSheetProps): ReactElement {
  const { t } = useTranslation(['groups', 'common']);
  const { updateGroup } = useGroupActions();
  const form = useForm({
    resolver: zodResolver(renameFormSchema),
    defaultValues: { name: group.name },
  });
  const renaming = useMutation({
    mutationFn: (name: string) => updateGroup(group.id, { name }),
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
