import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { MenuGroup, MenuLink } from '@/components/Menu';
import { Sheet } from '@/components/Sheet';

/** The "+" that holds "Create a group" and "Join with code". */
export function AddGroupButton(): ReactElement {
  const { t } = useTranslation('groups');
  const [isOpen, setIsOpen] = useState(false);

  function openScreen(path: string): void {
    setIsOpen(false);
    router.navigate(path);
  }

  return (
    <>
      <IconButton icon="add" label={t('addAction')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('addAction')} onClose={() => setIsOpen(false)}>
          <MenuGroup>
            <MenuLink
              icon="people"
              label={t('createAction')}
              onPress={() => openScreen('/create-group')}
            />
            <MenuLink
              icon="ticket"
              label={t('joinAction')}
              onPress={() => openScreen('/join-group')}
            />
          </MenuGroup>
        </Sheet>
      )}
    </>
  );
}
