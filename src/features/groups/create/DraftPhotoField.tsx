import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconTile } from '@/components/Icon';
import { useServices } from '@/hooks/appContext';
import type { Photo } from '@/services/photos';
import { showErrorToast } from '@/store/toastStore';
import { radii } from '@/theme';
import { PICTURE_SIZE, PictureEditor } from '../PictureEditor';

interface DraftPhotoFieldProps {
  photo: Photo | null;
  onChange(photo: Photo | null): void;
}

/** Picks a photo that is not uploaded yet, and deletes its file once it is replaced or unmounted. */
export function DraftPhotoField({ photo, onChange }: DraftPhotoFieldProps): ReactElement {
  const { t } = useTranslation('groups');
  const { photoPicker, photoFiles } = useServices();
  const selection = useMutation({
    mutationFn: () => photoPicker.pickPhoto({ isSquare: true }),
    onSuccess: (pickedPhoto) => onChange(pickedPhoto ?? photo),
    onError: showErrorToast,
  });

  useEffect(
    () => () => {
      if (photo) void photoFiles.remove(photo.fileName);
    },
    [photo, photoFiles],
  );

  return (
    <PictureEditor
      hasPicture={photo !== null}
      isBusy={selection.isPending}
      onPick={() => selection.mutate()}
      onRemove={() => onChange(null)}
    >
      {photo ? (
        <Image
          source={photoFiles.getUri(photo.fileName)}
          accessibilityLabel={t('picture.preview')}
          style={styles.preview}
        />
      ) : (
        <IconTile name="people" size={PICTURE_SIZE} />
      )}
    </PictureEditor>
  );
}

const styles = StyleSheet.create({
  preview: { width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: radii.sheet },
});
