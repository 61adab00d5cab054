import type { Group } from '@wayfellow/core/contracts/groups';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/Flex';
import { MenuGroup, MenuLink } from '@/components/Menu';
import { Page } from '@/components/Page';
import { FeedSwitch } from '@/features/feed/FeedSwitch';
import { GroupAvatar } from '@/features/groups/GroupAvatar';
import { GroupGuard } from '@/features/groups/GroupGuard';
import { PICTURE_SIZE } from '@/features/groups/PictureEditor';
import { DeleteSheet, LeaveSheet } from '@/features/groups/settings/ExitSheets';
import { GroupPictureField } from '@/features/groups/settings/GroupPictureField';
import { NewOwnerSheet } from '@/features/groups/settings/NewOwnerSheet';
import { RenameSheet } from '@/features/groups/settings/RenameSheet';
import { TargetsSection } from '@/features/groups/targets/TargetsSection';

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
        <FeedSwitch groupId={group.id} name="muted" />
        <FeedSwitch groupId={group.id} name="sharesHighlights" />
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
