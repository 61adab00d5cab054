import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useAccount, useServices } from '@/hooks/appContext';

interface ApiImageProps extends Omit<ImageProps, 'source'> {
  /** An `imageUrl` from the API. */
  path: string;
  alt: string;
}

/** An image that only members may fetch. It loads again after a token refresh. */
export function ApiImage({ path, alt, ...imageProps }: ApiImageProps): ReactElement {
  const { apiUrl } = useServices();
  const { token } = useStore(useAccount().session.tokens);
  const source = {
    uri: apiUrl + path,
    cacheKey: path,
    headers: { Authorization: `Bearer ${token}` },
  };
  return (
    <Image source={source} alt={alt} accessibilityLabel={alt} recyclingKey={path} {...imageProps} />
  );
}
