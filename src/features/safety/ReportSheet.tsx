import { useMutation } from '@tanstack/react-query';
import {
  reportDetailsSchema,
  reportReasonSchema,
  type ReportDetails,
} from '@wayfellow/core/contracts/safety';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { Callout, ErrorCallout } from '@/components/Callout';
import { FormField } from '@/components/FormField';
import { Sheet } from '@/components/Sheet';
import { useAccount } from '@/hooks/appContext';
import { createFormResolver } from '@/lib/formResolver';
import { createReport } from '@/queries/safety';
import { ReasonPicker } from './ReasonPicker';

interface ReportSheetProps {
  groupId: string;
  /** Null for a message by a deleted member. */
  targetUserId: string | null;
  targetName: string;
  messageId?: string;
  onClose(): void;
}

/** Reports a member or one of their messages. */
export function ReportSheet({
  targetName: name,
  onClose,
  ...subject
}: ReportSheetProps): ReactElement {
  const { t } = useTranslation(['safety', 'common']);
  const account = useAccount();
  const reasonSchema = z.enum(reportReasonSchema.options, t('report.reasonMissing'));
  const { control, handleSubmit, formState } = useForm<ReportDetails>({
    resolver: createFormResolver(reportDetailsSchema.extend({ reason: reasonSchema })),
    defaultValues: { note: '' },
  });
  const submission = useMutation({
    mutationFn: (details: ReportDetails) => createReport(account, { ...subject, ...details }),
  });

  if (submission.isSuccess) {
    return (
      <Sheet title={t('report.thanksTitle')} onClose={onClose}>
        <Callout
          icon="shield-checkmark"
          tone="done"
          message={t('report.thanksMessage', { name })}
        />
        <Button label={t('common:actions.done')} onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={subject.messageId ? t('report.messageTitle') : t('report.memberTitle', { name })}
      hasChanges={formState.dirtyFields.note}
      onClose={onClose}
    >
      <ReasonPicker control={control} />
      <FormField
        control={control}
        name="note"
        label={t('report.noteLabel')}
        hint={t('report.noteHint')}
        multiline
      />
      <ErrorCallout error={submission.error} />
      <Button
        label={t('report.submit')}
        isBusy={submission.isPending}
        onPress={handleSubmit((details) => submission.mutate(details))}
      />
    </Sheet>
  );
}
