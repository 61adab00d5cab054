import type { ReactElement } from 'react';

/** Reports a member or one of their messages. */
export function ReportSheet(_props: {
  groupId: string;
  targetUserId: string;
  targetName: string;
  messageId?: string;
  onClose(): void;
}): ReactElement | null {
  return null;
}
