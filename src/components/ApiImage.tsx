import { Image, type ImageProps } from 'expo-image';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { useAccount, useServices } from '@/hooks/appContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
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

function Placeholder(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View
      accessible
      role="img"
      aria-label={t('photoPending')}
      style={[styles.placeholder, { backgroundColor: palette.fill }]}
    >
      <Icon name="image-outline" tone="textFaint" size={28} />
    </View>
  );
}

interface RetryTimerProps {
  failedAttemptNumber: number;
  onRetry(attemptNumber: number): void;
}

/** A component, so that only a failed image subscribes to the network and to its screen's state. */
function RetryTimer({ failedAttemptNumber, onRetry }: RetryTimerProps): null {
  const isOnline = useIsOnline();
  const isVisible = useIsScreenVisible();
  useEffect(() => {
    if (!isOnline || !isVisible) return undefined;
    const timer = setTimeout(
      () => onRetry(failedAttemptNumber + 1),
      getBackoffDelayMs(failedAttemptNumber),
    );
    return () => clearTimeout(timer);
  }, [failedAttemptNumber, isOnline, isVisible, onRetry]);
  return null;
}

/** An image that only members may fetch. After a failed download it shows a placeholder and tries again. */
export function ApiImage({
  path,
  alt,
  style,
  hasPlaceholder = true,
  ...imageProps
}: ApiImageProps): ReactElement {
  const { apiUrl } = useServices();
  const { token } = useStore(useAccount().session.tokens);
  const [attemptNumber, setAttemptNumber] = useState(1);
  const [failure, setFailure] = useState<{ path: string; attemptNumber: number } | null>(null);
  // expo-image can download again for each new source object.
  const source = useMemo(
    () => ({ uri: apiUrl + path, cacheKey: path, headers: { Authorization: `Bearer ${token}` } }),
    [apiUrl, path, token],
  );
  const hasFailed = failure?.path === path;

  return (
    <View style={[style, styles.frame]}>
      {hasFailed && (
        <RetryTimer failedAttemptNumber={failure.attemptNumber} onRetry={setAttemptNumber} />
      )}
      {hasFailed && hasPlaceholder && <Placeholder />}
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
