import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardPrompt } from './DiscardPrompt';
import { Sheet } from './Sheet';

/** Asks before the Back button or gesture discards a screen's unsaved input. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  const closeSheet = (): void => setBlockedAction(null);

  function discardChanges(action: NavigationAction): void {
    closeSheet();
    navigation.dispatch(action);
  }

  return (
    blockedAction && (
      <Sheet title={t('discard.title')} onClose={closeSheet}>
        <DiscardPrompt onDiscard={() => discardChanges(blockedAction)} onCancel={closeSheet} />
      </Sheet>
    )
  );
}
