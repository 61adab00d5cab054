import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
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

/** Scales its children up and back once, when it mounts. */
function Pulse({ children }: { children: ReactNode }): ReactElement {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => {
    scale.set(withSequence(withTiming(1.3, { duration: 110 }), withSpring(1, SPRING_CONFIG)));
  }, [scale]);
  return <Animated.View style={scaleStyle}>{children}</Animated.View>;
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
  const cheer = useMutation({
    mutationFn: (recipientId: string) => sendCheer(account, groupId, recipientId),
    onError: showErrorToast,
  });
  if (userId === account.userId || isBlocked) return null;

  // A list can recycle this component for another member while the request is pending.
  const isCheered =
    cheeredUserIds.includes(userId) || (cheer.isPending && cheer.variables === userId);
  const label = t(isCheered ? 'cheers.sent' : 'cheers.send', { name: displayName });
  const disc = (
    <View
      style={[
        styles.disc,
        { backgroundColor: isCheered ? palette.accent : getTint(palette.accent) },
      ]}
    >
      <Icon
        name={isCheered ? 'heart' : 'heart-outline'}
        tone={isCheered ? 'onAccent' : 'accent'}
        size={18}
      />
    </View>
  );

  return (
    <Tappable
      aria-label={label}
      onPress={isCheered ? () => showToast(label) : () => cheer.mutate(userId)}
      style={styles.button}
    >
      {/* An animated view is slow to mount, and a list has one button in each row. */}
      {cheer.isIdle ? disc : <Pulse key={cheer.submittedAt}>{disc}</Pulse>}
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
