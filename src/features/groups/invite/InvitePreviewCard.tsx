import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isRejection } from '@/api/requestError';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Column, Row } from '@/components/Flex';
import { Panel } from '@/components/Panel';
import { useAccount } from '@/hooks/appContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';
import { previewInvite } from '@/queries/groupWrites';
import { space } from '@/theme';

interface InvitePreviewCardProps {
  code: string;
  /** Called with the error that joining would give. */
  onRejected(error: unknown): void;
}

const IMAGE_SIZE = 64;

/** The group behind `code`. Renders nothing until the server has answered. */
export function InvitePreviewCard({
  code,
  onRejected,
}: InvitePreviewCardProps): ReactElement | null {
  const { t } = useTranslation('groups');
  const account = useAccount();
  const isOnline = useIsOnline();
  const { data: group, mutate: fetchPreview } = useMutation({
    mutationFn: (inviteCode: string) => previewInvite(account, inviteCode),
  });
  const reportError = useEffectEvent((error: unknown) => isRejection(error) && onRejected(error));
  useAnnouncement(group?.name);

  useEffect(() => {
    if (isOnline) fetchPreview(code, { onError: (error) => reportError(error) });
  }, [code, fetchPreview, isOnline]);

  if (!group) return null;
  return (
    <Panel accessible role="group">
      <Row gap={space.x4}>
        {group.image ? (
          <Image
            source={{ uri: `data:image/jpeg;base64,${group.image}` }}
            cachePolicy="none"
            accessibilityLabel={t('picture.preview')}
            style={{ width: IMAGE_SIZE, height: IMAGE_SIZE, borderRadius: IMAGE_SIZE * 0.3 }}
          />
        ) : (
          <Avatar id={group.id} name={group.name} size={IMAGE_SIZE} isSquare />
        )}
        <Column fills gap={2}>
          <AppText variant="eyebrow" tone="accent">
            {t(group.isMember ? 'join.alreadyMember' : 'join.invited')}
          </AppText>
          <AppText variant="subheading">{group.name}</AppText>
          <AppText variant="small" tone="textMuted">
            {t('memberCount', { count: group.memberCount })}
          </AppText>
        </Column>
      </Row>
    </Panel>
  );
}
