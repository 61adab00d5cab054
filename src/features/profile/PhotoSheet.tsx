import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { ErrorCallout } from '@/components/Callout';
import { Column } from '@/components/Flex';
import { useProfilePhotoUrl } from '@/components/ProfilePhotoProvider';
import { Sheet } from '@/components/Sheet';
import { useAccount, useServices, useUser } from '@/hooks/appContext';
import { deleteProfilePhoto, setProfilePhoto } from '@/queries/profilePhotos';
import { showToast } from '@/store/toastStore';
import { space } from '@/theme';

export function PhotoSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation('profile');
  const { photoPicker, photoFiles } = useServices();
  const account = useAccount();
  const user = useUser();
  const hasPhoto = useProfilePhotoUrl(user.id) !== undefined;

  async function pickPhoto(): Promise<void> {
    const photo = await photoPicker.pickPhoto({ isSquare: true });
    if (!photo) return;
    const { fileName } = photo;
    await setProfilePhoto(account, photoFiles, fileName).finally(() => photoFiles.remove(fileName));
    showToast(t('photo.saved'));
    onClose();
  }

  async function removePhoto(): Promise<void> {
    await deleteProfilePhoto(account);
    showToast(t('photo.removed'));
    onClose();
  }

  const change = useMutation({
    mutationFn: (action: 'pick' | 'remove') => (action === 'pick' ? pickPhoto() : removePhoto()),
  });
  const pendingAction = change.isPending ? change.variables : undefined;

  return (
    <Sheet title={t('photo.title')} onClose={onClose}>
      <Column align="center" gap={space.x3}>
        <Avatar id={user.id} name={user.displayName} size={96} />
        <AppText variant="small" tone="textMuted" isCentered>
          {t('photo.hint')}
        </AppText>
      </Column>
      <ErrorCallout error={change.error} />
      <Button
        label={t(hasPhoto ? 'photo.pickAnother' : 'photo.pick')}
        icon="image-outline"
        isBusy={pendingAction === 'pick'}
        isDisabled={change.isPending}
        onPress={() => change.mutate('pick')}
      />
      {hasPhoto && (
        <Button
          label={t('photo.remove')}
          variant="plain"
          tone="danger"
          isCompact
          isBusy={pendingAction === 'remove'}
          isDisabled={change.isPending}
          onPress={() => change.mutate('remove')}
        />
      )}
    </Sheet>
  );
}
