import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/hooks/appContext';
import type { Photo } from '@/services/photos';
import { getPhotoStyle } from '../messages/Bubble';

/** A photo that is on the phone and not yet uploaded. */
export function LocalPhoto({ photo }: { photo: Photo }): ReactElement {
  const { t } = useTranslation('feed');
  const { photoFiles } = useServices();
  return (
    <Image
      source={{ uri: photoFiles.getUri(photo.fileName) }}
      accessibilityLabel={t('outbox.photo')}
      recyclingKey={photo.fileName}
      style={getPhotoStyle(photo.width / photo.height)}
    />
  );
}
