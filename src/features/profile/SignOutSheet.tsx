import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Callout } from '@/components/Callout';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { MenuGroup, MenuSwitch } from '@/components/Menu';
import { useAccount, useClient } from '@/hooks/appContext';

interface SignOutSheetProps {
  hasLiveSession: boolean;
  onClose(): void;
}

export function SignOutSheet({ hasLiveSession, onClose }: SignOutSheetProps): ReactElement {
  const { t } = useTranslation('profile');
  const client = useClient();
  const unsentCount = useStore(useAccount().queue.store, (state) => state.writes.length);
  const [everywhere, setEverywhere] = useState(false);
  const discardsData = unsentCount > 0 || hasLiveSession;

  return (
    <ConfirmSheet
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={t(discardsData ? 'signOut.discardAndSignOut' : 'signOut.action')}
      isDestructive={discardsData}
      onConfirm={() => client.signOut({ everywhere })}
      onClose={onClose}
    >
      {unsentCount > 0 && (
        <Callout
          icon="cloud-offline"
          tone="danger"
          message={t('signOut.unsent', { count: unsentCount })}
        />
      )}
      {hasLiveSession && <Callout icon="walk" tone="danger" message={t('signOut.liveSession')} />}
      <MenuGroup>
        <MenuSwitch
          icon="phone-portrait"
          label={t('signOut.everywhere')}
          detail={t('signOut.everywhereDetail')}
          isOn={everywhere}
          onChange={setEverywhere}
        />
      </MenuGroup>
    </ConfirmSheet>
  );
}
