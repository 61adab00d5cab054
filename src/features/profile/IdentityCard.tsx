import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Column, Row } from '@/components/Flex';
import { HeroCard } from '@/components/HeroCard';
import { IconButton } from '@/components/IconButton';
import { Tag } from '@/components/Tag';
import { useUser } from '@/hooks/appContext';
import { formatDate, toLocalDate } from '@/lib/format';
import { radii, usePalette } from '@/theme';
import { NameSheet } from './NameSheet';

export function IdentityCard(): ReactElement {
  const { t } = useTranslation('profile');
  const palette = usePalette();
  const user = useUser();
  const [isEditingName, setIsEditingName] = useState(false);
  const signUpDate = formatDate(toLocalDate(user.createdAt), 'shortWithYear');

  return (
    <HeroCard>
      <Row justify="space-between" align="flex-start">
        <View
          style={{ borderRadius: radii.capsule, borderWidth: 3, borderColor: palette.onAccent }}
        >
          <Avatar id={user.id} name={user.displayName} size={56} />
        </View>
        <IconButton
          icon="pencil"
          label={t('identity.editName')}
          onPress={() => setIsEditingName(true)}
        />
      </Row>
      <Column>
        <AppText variant="heading" tone="onAccent">
          {user.displayName}
        </AppText>
        <AppText variant="small" tone="onAccent" numberOfLines={1} ellipsizeMode="middle">
          {user.authId}
        </AppText>
      </Column>
      <Row>
        <Tag icon="footsteps" tone="onAccent" label={t('identity.since', { date: signUpDate })} />
      </Row>
      {isEditingName && <NameSheet onClose={() => setIsEditingName(false)} />}
    </HeroCard>
  );
}
