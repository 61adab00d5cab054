import type { ReactElement } from 'react';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { AppText } from './AppText';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <AppText variant="note" tone="danger" role="alert">
      {message}
    </AppText>
  );
}
