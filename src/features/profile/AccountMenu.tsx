import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuLink } from '@/components/Menu';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SignOutSheet } from './SignOutSheet';

export function AccountMenu({
  hasLiveSession = false,
}: {
  hasLiveSession?: boolean;
}): ReactElement {
  const { t } = useTranslation('profile');
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deletion' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <MenuGroup>
        <MenuLink
          icon="log-out"
          tone="textMuted"
          label={t('signOut.action')}
          onPress={() => setOpenSheet('signOut')}
        />
        <MenuLink
          icon="trash"
          tone="danger"
          label={t('deletion.action')}
          onPress={() => setOpenSheet('deletion')}
        />
      </MenuGroup>
      {openSheet === 'signOut' && (
        <SignOutSheet hasLiveSession={hasLiveSession} onClose={closeSheet} />
      )}
      {openSheet === 'deletion' && <DeleteAccountSheet onClose={closeSheet} />}
    </>
  );
}
