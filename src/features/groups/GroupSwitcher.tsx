import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { selectGroup } from '@/client/localStores';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Tappable } from '@/components/Tappable';
import { useAccount } from '@/hooks/appContext';
import { useGroups, useSelectedGroup } from '@/hooks/queries';
import { radii, space, usePalette } from '@/theme';
import { GroupAvatar } from './GroupAvatar';
import { GroupRow } from './GroupRow';

/** Picks the selected group; renders nothing for someone in one group. `isCompact` omits the name. */
export function GroupSwitcher({ isCompact }: { isCompact?: boolean }): ReactElement | null {
  const { t } = useTranslation('groups');
  const account = useAccount();
  const palette = usePalette();
  const groups = useGroups().data ?? [];
  const selectedGroup = useSelectedGroup();
  const [isOpen, setIsOpen] = useState(false);

  if (!selectedGroup || groups.length < 2) return null;
  return (
    <>
      <Tappable
        aria-label={t('switcher.label', { name: selectedGroup.name })}
        onPress={() => setIsOpen(true)}
        style={[
          styles.capsule,
          { backgroundColor: palette.panel, borderColor: palette.border },
          isCompact && styles.compact,
        ]}
      >
        <Row gap={space.x2}>
          <GroupAvatar group={selectedGroup} size={26} />
          {!isCompact && (
            <AppText variant="smallStrong" numberOfLines={1} style={styles.name}>
              {selectedGroup.name}
            </AppText>
          )}
          <Icon name="chevron-down" tone="textMuted" size={16} />
        </Row>
      </Tappable>
      {isOpen && (
        <Sheet title={t('switcher.title')} onClose={() => setIsOpen(false)}>
          <Column role="radiogroup" aria-label={t('switcher.title')} gap={space.x4}>
            {groups.map((group) => (
              <Tappable
                key={group.id}
                role="radio"
                aria-checked={group.id === selectedGroup.id}
                onPress={() => {
                  selectGroup(account, group.id);
                  setIsOpen(false);
                }}
              >
                <GroupRow group={group}>
                  {group.id === selectedGroup.id && (
                    <Icon name="checkmark-circle" tone="accent" size={24} />
                  )}
                </GroupRow>
              </Tappable>
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  capsule: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.x3,
    borderRadius: radii.capsule,
    borderWidth: StyleSheet.hairlineWidth,
  },
  compact: { alignSelf: 'auto' },
  name: { flexShrink: 1 },
});
