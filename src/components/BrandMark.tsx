import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

/** Wayfellow's mark on its rounded tile: two friends whose raised arms make a W. */
export function BrandMark({ size = 64 }: { size?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Image
      source={require('../../assets/logo.png')}
      accessibilityLabel={t('appName')}
      style={{ width: size, height: size }}
    />
  );
}
