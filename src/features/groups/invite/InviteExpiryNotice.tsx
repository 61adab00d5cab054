import type { Group } from '@wayfellow/core/contracts/groups';
import { MINUTE_MS } from '@wayfellow/core/dates';
import { isInviteExpiring } from '@wayfellow/core/inviteCode';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Flex';
import { IconTile } from '@/components/Icon';
import { Panel } from '@/components/Panel';
import { useDismissal } from '@/hooks/useDismissal';
import { useNow } from '@/hooks/useNow';
import { formatDate, toLocalDate } from '@/lib/format';
import { space } from '@/theme';
import { ExtendInviteButton } from './ExtendInviteButton';

/** Warns the owner in an invite's last days. */
export function InviteExpiryNotice({ group }: { group: Group }): ReactElement | null {
  const { t } = useTranslation('groups');
  const { id, name, inviteExpiresAt } = group;
  const now = useNow(MINUTE_MS);
  const { isDismissed, dismiss } = useDismissal(`inviteExpiry.${id}`, inviteExpiresAt ?? '');
  if (!inviteExpiresAt || !isInviteExpiring(inviteExpiresAt, now) || isDismissed) return null;

  return (
    <Panel>
      <Row gap={space.x3}>
        <IconTile name="hourglass" size={34} />
        <Column fills>
          <AppText variant="small">
            {t('invite.expiring', {
              name,
              date: formatDate(toLocalDate(inviteExpiresAt), 'medium'),
            })}
          </AppText>
        </Column>
      </Row>
      <Row gap={space.x2} wraps>
        <ExtendInviteButton groupId={id} />
        <Button label={t('invite.letExpire')} variant="plain" isCompact onPress={dismiss} />
      </Row>
    </Panel>
  );
}
