import { useMutation } from '@tanstack/react-query';
import type { OwnerAction, ReportCase } from '@wayfellow/core/contracts/safety';
import { listOwnerActions } from '@wayfellow/core/moderation';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Row } from '@/components/Flex';
import { useAccount } from '@/hooks/appContext';
import { reviewCase } from '@/queries/safety';
import { showErrorToast, showToast } from '@/store/toastStore';
import { space } from '@/theme';

export interface CaseProps {
  groupId: string;
  reportCase: ReportCase;
  /** False for a message that the owner has hidden, which can only be restored. */
  isOpen: boolean;
}

const ACTION_VARIANTS = {
  hide: 'filled',
  restore: 'tinted',
  dismiss: 'tinted',
  escalate: 'tinted',
  remove: 'plain',
} as const;

export function CaseActions({ groupId, reportCase, isOpen }: CaseProps): ReactElement {
  const { t } = useTranslation('safety');
  const [unconfirmedAction, setUnconfirmedAction] = useState<OwnerAction>();
  const account = useAccount();
  const { target, message } = reportCase;

  function isPhotoRemoval(action: OwnerAction): boolean {
    return action === 'hide' && !message;
  }

  function getLabel(action: OwnerAction): string {
    if (isPhotoRemoval(action)) return t('review.removePhoto');
    return t(
      action === 'hide' && message?.hidden ? 'review.keepHidden' : `review.actions.${action}`,
    );
  }

  async function applyAction(action: OwnerAction): Promise<void> {
    await reviewCase(account, { groupId, caseId: reportCase.id }, action);
    showToast(t(isPhotoRemoval(action) ? 'review.photoRemoved' : `review.results.${action}`));
    if (action === 'remove') router.navigate(`/group/${groupId}/invite`);
  }
  const review = useMutation({ mutationFn: applyAction, onError: showErrorToast });

  return (
    <Row gap={space.x2} wraps>
      {listOwnerActions(reportCase, isOpen).map((action) => (
        <Button
          key={action}
          label={getLabel(action)}
          variant={ACTION_VARIANTS[action]}
          tone={action === 'remove' ? 'danger' : 'accent'}
          isCompact
          isBusy={review.isPending && review.variables === action}
          isDisabled={review.isPending}
          style={{ flexGrow: 1 }}
          onPress={() =>
            action === 'remove' || isPhotoRemoval(action)
              ? setUnconfirmedAction(action)
              : review.mutate(action)
          }
        />
      ))}
      {unconfirmedAction === 'remove' && target && (
        <ConfirmSheet
          title={t('review.removeTitle', { name: target.displayName })}
          message={t(message ? 'review.removeAndHideMessage' : 'review.removeMessage')}
          confirmLabel={t('review.actions.remove')}
          isDestructive
          onConfirm={() => applyAction('remove')}
          onClose={() => setUnconfirmedAction(undefined)}
        />
      )}
      {unconfirmedAction === 'hide' && (
        <ConfirmSheet
          title={t('review.removePhotoTitle')}
          message={t('review.removePhotoMessage')}
          confirmLabel={t('review.removePhoto')}
          isDestructive
          onConfirm={() => applyAction('hide')}
          onClose={() => setUnconfirmedAction(undefined)}
        />
      )}
    </Row>
  );
}
