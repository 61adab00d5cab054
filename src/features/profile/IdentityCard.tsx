import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Column, Row } from '@/components/Flex';
import { HeroCard } from '@/components/HeroCard';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Tag } from '@/components/Tag';
import { Tappable } from '@/components/Tappable';
import { useUser } from '@/hooks/appContext';
import { formatDate, toLocalDate } from '@/lib/format';
import { radii, usePalette } from '@/theme';
import { NameSheet } from './NameSheet';
import { PhotoSheet } from './PhotoSheet';

export function IdentityCard(): ReactElement {
  const { t } = useTranslation('profile');
  const palette = usePalette();
  const user = useUser();
  const [isEditingName, setIsEditingName] = useState(false);
  const [isEditingPhoto, setIsEditingPhoto] = useState(false);
  const signUpDate = formatDate(toLocalDate(user.createdAt), 'shortWithYear');

  return (
    <HeroCard>
      <Row justify="space-between" align="flex-start">
        <Tappable aria-label={t('photo.edit')} onPress={() => setIsEditingPhoto(true)}>
          <View style={[styles.photoFrame, { borderColor: palette.onAccent }]}>
            <Avatar id={user.id} name={user.displayName} size={64} />
          </View>
          <View style={[styles.cameraBadge, { backgroundColor: palette.raisedPanel }]}>
            <Icon name="camera" size={15} />
          </View>
        </Tappable>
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
      {isEditingPhoto && <PhotoSheet onClose={() => setIsEditingPhoto(false)} />}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  photoFrame: { borderRadius: radii.capsule, borderWidth: 3 },
  cameraBadge: {
    position: 'absolute',
    right: -4,
    bottom: -2,
    padding: 6,
    borderRadius: radii.capsule,
  },
});
