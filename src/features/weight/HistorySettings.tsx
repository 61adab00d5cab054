import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { MenuGroup, MenuLink } from '@/components/Menu';
import { Section } from '@/components/Section';
import { useAccount } from '@/hooks/appContext';
import { eraseWeightHistory } from '@/queries/weightHistory';
import { showToast } from '@/store/toastStore';
import { discardWeighInWrites } from './queuedWeighIns';
import { ScaleSettings } from './ScaleSettings';

export function HistorySettings({ hasEntries }: { hasEntries: boolean }): ReactElement {
  const { t } = useTranslation('weight');
  const account = useAccount();
  const [isErasing, setIsErasing] = useState(false);

  async function confirmErasing(): Promise<void> {
    await eraseWeightHistory(account);
    await discardWeighInWrites(account.queue);
    showToast(t('history.erased'));
  }

  return (
    <Section title={t('settings.title')} index={2}>
      <ScaleSettings />
      {hasEntries && (
        <MenuGroup>
          <MenuLink
            icon="trash"
            tone="danger"
            label={t('history.erase')}
            onPress={() => setIsErasing(true)}
          />
        </MenuGroup>
      )}
      {isErasing && (
        <ConfirmSheet
          title={t('history.eraseTitle')}
          message={t('history.eraseMessage')}
          confirmLabel={t('history.eraseConfirm')}
          isDestructive
          onConfirm={confirmErasing}
          onClose={() => setIsErasing(false)}
        />
      )}
    </Section>
  );
}
