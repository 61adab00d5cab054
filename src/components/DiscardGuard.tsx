import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isTransient } from '@/api/requestError';
import { showToast } from '@/store/toastStore';
import { DiscardPrompt } from './DiscardPrompt';
import { Sheet } from './Sheet';

interface DiscardGuardProps {
  hasChanges: boolean;
  /** The screen's save. Leaving waits for one in flight, and warns of one whose outcome is unknown. */
  save?: { isPending: boolean; error: unknown };
}

/** Asks before the Back button or gesture discards a screen's unsaved input. */
export function DiscardGuard({ hasChanges, save }: DiscardGuardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) =>
    save?.isPending ? showToast(t('discard.saving')) : setBlockedAction(data.action),
  );
  const closeSheet = (): void => setBlockedAction(null);

  function discardChanges(action: NavigationAction): void {
    closeSheet();
    navigation.dispatch(action);
  }

  return (
    blockedAction && (
      <Sheet title={t('discard.title')} onClose={closeSheet}>
        <DiscardPrompt
          isOutcomeUnknown={isTransient(save?.error)}
          onDiscard={() => discardChanges(blockedAction)}
          onCancel={closeSheet}
        />
      </Sheet>
    )
  );
}
