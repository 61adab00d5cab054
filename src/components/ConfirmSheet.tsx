import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Button } from './Button';
import { ErrorCallout } from './Callout';
import { Column } from './Flex';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onConfirm(): unknown;
  onClose(): void;
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  isDestructive,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const confirmation = useMutation({
    mutationFn: async () => onConfirm(),
    onSuccess: () => onClose(),
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText tone="textMuted">{message}</AppText>
      {children}
      <ErrorCallout error={confirmation.error} />
      <Column>
        <Button
          label={confirmLabel}
          tone={isDestructive ? 'danger' : 'accent'}
          isBusy={confirmation.isPending}
          onPress={() => confirmation.mutate()}
        />
        <Button label={t('actions.cancel')} variant="plain" onPress={onClose} />
      </Column>
    </Sheet>
  );
}
