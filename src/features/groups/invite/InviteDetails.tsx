import { DAY_MS } from '@wayfellow/core/dates';
import { INVITE_LIFETIME_DAYS } from '@wayfellow/core/inviteCode';
import { setStringAsync } from 'expo-clipboard';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type Svg from 'react-native-svg';
import { AppText } from '@/components/AppText';
import { Column } from '@/components/Flex';
import { IconButton } from '@/components/IconButton';
import { MenuGroup, MenuLink, MenuRow } from '@/components/Menu';
import { useServices } from '@/hooks/appContext';
import { useNow } from '@/hooks/useNow';
import { formatDate, toLocalDate } from '@/lib/format';
import { showErrorToast, showToast } from '@/store/toastStore';
import { space } from '@/theme';
import { ExtendInviteButton } from './ExtendInviteButton';
import { InviteCard } from './InviteCard';
import { RegenerateInviteRow } from './RegenerateInviteRow';

interface InviteDetailsProps {
  groupId: string;
  code: string;
  url: string;
  expiresAt: string;
}

function CopyButton({ label, text }: { label: string; text: string }): ReactElement {
  const { t } = useTranslation('groups');
  return (
    <IconButton
      icon="copy-outline"
      tone="accent"
      label={label}
      isPlain
      onPress={() => setStringAsync(text).then(() => showToast(t('invite.copied')), showErrorToast)}
    />
  );
}

export function InviteDetails({ groupId, code, url, expiresAt }: InviteDetailsProps): ReactElement {
  const { t } = useTranslation('groups');
  const { sharing } = useServices();
  const cardRef = useRef<Svg>(null);
  const canExtend = Date.parse(expiresAt) - useNow() < (INVITE_LIFETIME_DAYS - 1) * DAY_MS;

  function shareCard(): void {
    cardRef.current?.toDataURL((content) => {
      sharing
        .shareFile({
          fileName: 'wayfellow-invite.png',
          mimeType: 'image/png',
          content,
          encoding: 'base64',
        })
        .catch(showErrorToast);
    });
  }

  return (
    <>
      <Column gap={space.x5}>
        <InviteCard ref={cardRef} code={code} url={url} />
        <AppText variant="note" tone="textMuted" isCentered>
          {t('invite.validUntil', { date: formatDate(toLocalDate(expiresAt), 'short') })}
        </AppText>
        {canExtend && <ExtendInviteButton groupId={groupId} />}
      </Column>
      <MenuGroup>
        <MenuRow icon="ticket" label={t('invite.code')} detail={code}>
          <CopyButton label={t('invite.copyCode')} text={code} />
        </MenuRow>
        <MenuRow icon="link" label={t('invite.link')} detail={url}>
          <CopyButton label={t('invite.copyLink')} text={url} />
        </MenuRow>
        <MenuLink icon="qr-code" label={t('invite.shareCard')} onPress={shareCard} />
        <RegenerateInviteRow groupId={groupId} />
      </MenuGroup>
    </>
  );
}
