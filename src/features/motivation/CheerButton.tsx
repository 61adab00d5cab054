import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { useAccount } from '@/hooks/appContext';
import { useBlocks, useCheers } from '@/hooks/queries';
import { sendCheer } from '@/queries/motivation';
import { showErrorToast, showToast } from '@/store/toastStore';
import { getTint, radii, SPRING_CONFIG, usePalette } from '@/theme';

interface CheerButtonProps {
  groupId: string;
  userId: string;
  displayName: string;
}

/** The 44-point cheer button at the end of a friend's row. The viewer and blocked members have none. */
export function CheerButton({
  groupId,
  userId,
  displayName,
}: CheerButtonProps): ReactElement | null {
  const { t } = useTranslation('motivation');
  const palette = usePalette();
  const account = useAccount();
  const cheeredUserIds = useCheers().data?.cheeredUserIds ?? [];
  const isBlocked = useBlocks().data?.some((block) => block.userId === userId);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const cheer = useMutation({
    mutationFn: (recipientId: string) => sendCheer(account, groupId, recipientId),
    onError: showErrorToast,
  });
  if (userId === account.userId || isBlocked) return null;

  // A list can recycle this component for another member while the request is pending.
  const isCheered =
    cheeredUserIds.includes(userId) || (cheer.isPending && cheer.variables === userId);
  const label = t(isCheered ? 'cheers.sent' : 'cheers.send', { name: displayName });

  function handlePress(): void {
    scale.set(withSequence(withTiming(1.3, { duration: 110 }), withSpring(1, SPRING_CONFIG)));
    cheer.mutate(userId);
  }

  return (
    <Tappable
      aria-label={label}
      onPress={isCheered ? () => showToast(label) : handlePress}
      style={styles.button}
    >
      <Animated.View
        style={[
          styles.disc,
          { backgroundColor: isCheered ? palette.accent : getTint(palette.accent) },
          scaleStyle,
        ]}
      >
        <Icon
          name={isCheered ? 'heart' : 'heart-outline'}
          tone={isCheered ? 'onAccent' : 'accent'}
          size={18}
        />
      </Animated.View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
  disc: {
    width: 34,
    height: 34,
    borderRadius: radii.capsule,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
