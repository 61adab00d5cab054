import type { Group } from '@wayfellow/core/contracts/groups';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/Flex';
import { MenuGroup, MenuLink } from '@/components/Menu';
import { Page } from '@/components/Page';
import { MuteGroupRow } from '@/features/feed/MuteGroupRow';
import { GroupAvatar } from '../GroupAvatar';
import { GroupGuard } from '../GroupGuard';
import { PICTURE_SIZE } from '../PictureEditor';
import { TargetsSection } from '../targets/TargetsSection';
import { DeleteSheet, LeaveSheet } from './ExitSheets';
import { GroupPictureField } from './GroupPictureField';
import { NewOwnerSheet } from './NewOwnerSheet';
import { RenameSheet } from './RenameSheet';

const SHEETS = {
  rename: RenameSheet,
  transfer: NewOwnerSheet,
  leave: LeaveSheet,
  delete: DeleteSheet,
};

function GroupSettings({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation('groups');
  const [sheetName, setSheetName] = useState<keyof typeof SHEETS | null>(null);
  const OpenSheet = sheetName && SHEETS[sheetName];
  const isOwner = group.role === 'owner';

  return (
    <Page title={t('settings.title')} subtitle={group.name}>
      {isOwner ? (
        <GroupPictureField group={group} />
      ) : (
        <Column align="center">
          <GroupAvatar group={group} size={PICTURE_SIZE} />
        </Column>
      )}
      <MenuGroup>
        {isOwner && (
          <MenuLink
            icon="pencil"
            label={t('settings.rename')}
            onPress={() => setSheetName('rename')}
          />
        )}
        {isOwner && group.memberCount > 1 && (
          <MenuLink
            icon="key"
            label={t('settings.transfer')}
            onPress={() => setSheetName('transfer')}
          />
        )}
        <MuteGroupRow groupId={group.id} />
      </MenuGroup>
      <TargetsSection group={group} />
      <MenuGroup>
        <MenuLink
          icon="exit"
          tone="danger"
          label={t('settings.leave')}
          onPress={() => setSheetName('leave')}
        />
        {isOwner && (
          <MenuLink
            icon="trash"
            tone="danger"
            label={t('settings.delete')}
            onPress={() => setSheetName('delete')}
          />
        )}
      </MenuGroup>
      {OpenSheet && <OpenSheet group={group} onClose={() => setSheetName(null)} />}
    </Page>
  );
}

export function GroupSettingsScreen(): ReactElement {
  return <GroupGuard>{(group) => <GroupSettings group={group} />}</GroupGuard>;
}
