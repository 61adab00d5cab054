import type { ReactElement } from 'react';
import type { SafetyAction } from '@/lib/safetyAction';
import { BlockSheet } from './BlockSheet';
import { ReportSheet } from './ReportSheet';

interface SafetySheetProps {
  groupId: string;
  action: SafetyAction;
  onClose(): void;
}

export function SafetySheet({ groupId, action, onClose }: SafetySheetProps): ReactElement {
  if (action.type === 'block') {
    return <BlockSheet userId={action.userId} displayName={action.displayName} onClose={onClose} />;
  }
  return (
    <ReportSheet
      groupId={groupId}
      targetUserId={action.userId}
      targetName={action.displayName}
      messageId={action.messageId}
      onClose={onClose}
    />
  );
}
