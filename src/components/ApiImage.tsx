import { Image, type ImageProps } from 'expo-image';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { useAccount, useServices } from '@/hooks/appContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getBackoffDelayMs } from '@/lib/backoff';
import { usePalette } from '@/theme';
import { Icon } from './Icon';

interface ApiImageProps extends Pick<ImageProps, 'contentFit' | 'cachePolicy'> {
  /** An `imageUrl` from the API. */
  path: string;
  alt: string;
  style: StyleProp<ViewStyle>;
  /** False leaves what is behind the image visible after a failed download. */
  hasPlaceholder?: boolean;
}

/** An image that only members may fetch. After a failed download it shows a placeholder and tries again. */
export function ApiImage({
  path,
  alt,
  style,
  hasPlaceholder = true,
  ...imageProps
}: ApiImageProps): ReactElement {
  const { t } = useTranslation();
  const { apiUrl } = useServices();
  const palette = usePalette();
  const isOnline = useIsOnline();
  const { token } = useStore(useAccount().session.tokens);
  const [attemptNumber, setAttemptNumber] = useState(1);
  const [failure, setFailure] = useState<{ path: string; attemptNumber: number } | null>(null);
  // expo-image can download again for each new source object.
  const source = useMemo(
    () => ({ uri: apiUrl + path, cacheKey: path, headers: { Authorization: `Bearer ${token}` } }),
    [apiUrl, path, token],
  );

  useEffect(() => {
    if (failure?.path !== path || !isOnline) return undefined;
    const timer = setTimeout(
      () => setAttemptNumber(failure.attemptNumber + 1),
      getBackoffDelayMs(failure.attemptNumber),
    );
    return () => clearTimeout(timer);
  }, [failure, path, isOnline]);

  return (
    <View style={[style, styles.frame]}>
      {hasPlaceholder && failure?.path === path && (
        <View
          accessible
          role="img"
          aria-label={t('photoPending')}
          style={[styles.placeholder, { backgroundColor: palette.fill }]}
        >
          <Icon name="image-outline" tone="textFaint" size={28} />
        </View>
      )}
      <Image
        key={attemptNumber}
        source={source}
        alt={alt}
        accessibilityLabel={alt}
        recyclingKey={path}
        {...imageProps}
        onLoad={() => setFailure(null)}
        onError={() => setFailure({ path, attemptNumber })}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
